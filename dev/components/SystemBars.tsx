import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useColors } from '../../src/hooks/useColors';
import { useServices } from '../../src/hooks/useServices';
import type { DeviceConditions } from '../previewDevice';
import { useClockText } from './useClockText';

interface SystemBarsProps {
    conditions: DeviceConditions;
}

export function SystemBars({ conditions }: SystemBarsProps) {
    const { device } = useServices();
    const colors = useColors();
    const timeText = useClockText(device.clock);
    const NetworkIcon = conditions.isAirplaneMode ? Plane : Wifi;

    return (
        <div style={{ color: conditions.isLocked ? 'white' : colors.text }} aria-hidden>
            <div className="status-bar">
                <time>{timeText}</time>
                <NetworkIcon size={16} />
                <BatteryFull size={20} />
            </div>
            <div className="home-bar" />
        </div>
    );
}
