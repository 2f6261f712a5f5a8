import Globe from 'lucide-react-native/icons/globe';
import Magnet from 'lucide-react-native/icons/magnet';
import Timer from 'lucide-react-native/icons/timer';
import { RadioRow } from '../components/RadioRow';
import { RowGroup } from '../components/RowGroup';
import { ScrollContent } from '../components/ScrollContent';
import { EditorFrame } from '../components/settings/EditorFrame';
import { GRAYSCALE_SCOPE_LABELS } from '../constants/labels';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { useSetting } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { listOptions } from '../utils/lists';

const SCOPE_DETAILS = {
    all: { icon: Globe, description: 'Every page, all the time' },
    distracting: { icon: Magnet, description: 'Other sites keep their color' },
    afterSessionLimit: { icon: Timer, description: 'Pages turn gray with the reminder' },
};

export function GrayscaleScreen() {
    const { preferences } = useServices();
    const scope = useSetting('grayscaleScope');
    return (
        <EditorFrame
            isLoaded={useArePreferencesLoaded('settings')}
            title="Grayscale"
            subtitle="Where pages lose their color">
            <ScrollContent>
                <RowGroup>
                    {listOptions(GRAYSCALE_SCOPE_LABELS).map(({ value, label }) => (
                        <RadioRow
                            key={value}
                            {...SCOPE_DETAILS[value]}
                            title={label}
                            isSelected={value === scope}
                            onPress={() => preferences.updateSettings({ grayscaleScope: value })}
                        />
                    ))}
                </RowGroup>
            </ScrollContent>
        </EditorFrame>
    );
}
