import { ScreenBackground } from '../components/ScreenBackground';

export function VisitedPagesScreen() {
    return <ScreenBackground />;
}
