import Wind from 'lucide-react-native/icons/wind';
import { useSetting } from '../../hooks/usePreferences';
import { RuleSwitch } from './RuleSwitch';

export function InterstitialSwitch() {
    const isOn = useSetting('isInterstitialEnabled');
    return (
        <RuleSwitch
            icon={Wind}
            title="Pause before distracting sites"
            description="Five seconds to change your mind"
            isOn={isOn}
            change={{ rule: 'isInterstitialEnabled', value: !isOn }}
        />
    );
}
