import { HelpText } from '../components/HelpText';
import { RadioRow } from '../components/RadioRow';
import { RowGroup } from '../components/RowGroup';
import { ScrollContent } from '../components/ScrollContent';
import { EditorFrame } from '../components/settings/EditorFrame';
import { SEARCH_ENGINES } from '../constants/searchEngines';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { useSetting } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { listKeys } from '../utils/lists';

export function SearchEngineScreen() {
    const { preferences } = useServices();
    const selectedEngine = useSetting('searchEngine');
    return (
        <EditorFrame
            isLoaded={useArePreferencesLoaded('settings')}
            title="Search engine"
            subtitle="For anything that isn’t an address">
            <ScrollContent>
                <RowGroup>
                    {listKeys(SEARCH_ENGINES).map(searchEngine => {
                        const { name, domain } = SEARCH_ENGINES[searchEngine];
                        return (
                            <RadioRow
                                key={searchEngine}
                                host={domain}
                                title={name}
                                description={domain}
                                isSelected={searchEngine === selectedEngine}
                                onPress={() => preferences.updateSettings({ searchEngine })}
                            />
                        );
                    })}
                </RowGroup>
                <HelpText>What you type is sent only when you press Go.</HelpText>
            </ScrollContent>
        </EditorFrame>
    );
}
