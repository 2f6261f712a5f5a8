import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { Clock } from '../../src/types/device';
import { useClockText } from './useClockText';

interface SystemBarsProps {
    clock: Clock;
    color: string;
    isAirplaneMode: boolean;
}

export function SystemBars({ clock, color, isAirplaneMode }: SystemBarsProps) {
    const timeText = useClockText(clock);
    const NetworkIcon = isAirplaneMode ? Plane : Wifi;

    return (
        <div style={{ color }} aria-hidden>
            <div className="status-bar">
                <time>{timeText}</time>
                <NetworkIcon color={color} size={16} />
                <BatteryFull color={color} size={20} />
            </div>
            <div className="home-bar" />
        </div>
    );
}
