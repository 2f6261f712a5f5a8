import Contrast from 'lucide-react-native/icons/contrast';
import Headphones from 'lucide-react-native/icons/headphones';
import Wind from 'lucide-react-native/icons/wind';
import { useIsPreferenceLoaded, usePreference } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { SwitchRow } from '../SwitchRow';

const SETTING_TEXTS = {
    grayscale: { icon: Contrast, title: 'Grayscale', description: 'Show pages without color' },
    backgroundPlay: { icon: Headphones, title: 'Background play', description: 'Keep playing with the screen off' },
    isInterstitialEnabled: {
        icon: Wind,
        title: 'Pause before distracting sites',
        description: 'Five seconds to change your mind',
    },
};

interface SettingSwitchProps {
    name: keyof typeof SETTING_TEXTS;
    onEnable?(): void;
}

export function SettingSwitch({ name, onEnable }: SettingSwitchProps) {
    const { preferences, rules } = useServices();
    const value = usePreference('settings');
    const isLoaded = useIsPreferenceLoaded('settings');

    function handleChange(isOn: boolean) {
        if (name === 'isInterstitialEnabled') {
            rules.requestChange({ rule: name, value: isOn });
        } else {
            preferences.updateSettings({ [name]: isOn });
        }
        if (isOn) {
            onEnable?.();
        }
    }

    return <SwitchRow {...SETTING_TEXTS[name]} isOn={value[name]} isDisabled={!isLoaded} onChange={handleChange} />;
}
