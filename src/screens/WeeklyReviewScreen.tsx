import { ScreenBackground } from '../components/ScreenBackground';

export function WeeklyReviewScreen() {
    return <ScreenBackground />;
}
