import { ScreenBackground } from '../components/ScreenBackground';

export function QuietHoursScreen() {
    return <ScreenBackground />;
}
