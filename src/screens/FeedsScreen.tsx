import { ScreenBackground } from '../components/ScreenBackground';

export function FeedsScreen() {
    return <ScreenBackground />;
}
