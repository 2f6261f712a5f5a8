import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useStore } from 'zustand';
import type { Services } from '../../src/state/createServices';
import type { DeviceConditions } from '../previewDevice';
import { useClockText } from './useClockText';

interface SystemBarsProps {
    services: Services;
    conditions: DeviceConditions;
}

const COLOR_SCHEMES = { system: 'light dark', dark: 'dark', light: 'light' };

export function SystemBars({ services, conditions }: SystemBarsProps) {
    const themeMode = useStore(services.preferences.settings, state => state.value.themeMode);
    const timeText = useClockText(services.device.clock);
    const NetworkIcon = conditions.isAirplaneMode ? Plane : Wifi;
    const colorScheme = COLOR_SCHEMES[conditions.isLocked ? 'dark' : themeMode];

    return (
        <div style={{ colorScheme, color: 'light-dark(#111316, #ecedef)' }} aria-hidden>
            <div className="status-bar">
                <time>{timeText}</time>
                <NetworkIcon size={16} />
                <BatteryFull size={20} />
            </div>
            <div className="home-bar" />
        </div>
    );
}
