import Contrast from 'lucide-react-native/icons/contrast';
import Headphones from 'lucide-react-native/icons/headphones';
import Wind from 'lucide-react-native/icons/wind';
import { useStore } from 'zustand';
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

/** The switch for a setting that needs no confirmation or permission. */
export function SettingSwitch({ name }: { name: keyof typeof SETTING_TEXTS }) {
    const { settings } = useServices().preferences;
    const { value, isLoaded } = useStore(settings);
    return (
        <SwitchRow
            {...SETTING_TEXTS[name]}
            isOn={value[name]}
            isDisabled={!isLoaded}
            onChange={isOn => settings.updateFields({ [name]: isOn })}
        />
    );
}
