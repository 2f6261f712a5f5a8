import Contrast from 'lucide-react-native/icons/contrast';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Headphones from 'lucide-react-native/icons/headphones';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useArePreferencesLoaded } from '../../hooks/useLoadState';
import { useSetting } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { UNREAD_TEXT } from '../../utils/settingsText';
import { SwitchRow } from '../SwitchRow';

const SETTING_TEXTS = {
    grayscale: { icon: Contrast, title: 'Grayscale', description: 'Show pages without color' },
    backgroundPlay: { icon: Headphones, title: 'Background play', description: 'Keep playing with the screen off' },
    shouldHideYouTubeRecommendations: {
        icon: EyeOff,
        title: 'Hide recommendations',
        description: 'Search and subscriptions stay',
    },
    shouldHideYouTubeShorts: {
        icon: Smartphone,
        title: 'No Shorts feed',
        description: 'A Short opens as a single video',
    },
};

interface SettingSwitchProps {
    name: keyof typeof SETTING_TEXTS;
    onEnable?(): void;
}

/** The switch of a setting that strict mode does not protect. */
export function SettingSwitch({ name, onEnable }: SettingSwitchProps) {
    const { preferences } = useServices();
    const isOn = useSetting(name);
    const isLoaded = useArePreferencesLoaded('settings');
    const { icon, title, description } = SETTING_TEXTS[name];

    function handleChange(shouldEnable: boolean) {
        preferences.updateSettings({ [name]: shouldEnable });
        if (shouldEnable) {
            onEnable?.();
        }
    }

    return (
        <SwitchRow
            icon={icon}
            title={title}
            description={isLoaded ? description : UNREAD_TEXT}
            isOn={isOn}
            isDisabled={!isLoaded}
            onChange={handleChange}
        />
    );
}
