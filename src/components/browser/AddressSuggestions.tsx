import Bookmark from 'lucide-react-native/icons/bookmark';
import Globe from 'lucide-react-native/icons/globe';
import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SEARCH_ENGINES } from '../../constants/searchEngines';
import { useSetting } from '../../hooks/usePreferences';
import { useSiteRules } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { useBrowserState } from '../../hooks/useTabs';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { getAddressSuggestions, type AddressSuggestion } from '../../utils/addressSuggestions';
import { abbreviateUrl, getHost, parseTypedAddress } from '../../utils/url';
import { Badge } from '../Badge';
import { HelpText } from '../HelpText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';

interface AddressSuggestionsProps {
    query: string;
    onSubmitQuery(): void;
    onClose(): void;
}

const SOURCE_ICONS = {
    tab: null,
    bookmark: <Icon icon={Bookmark} size={16} color="textSecondary" />,
    visited: <Icon icon={History} size={16} color="textSecondary" />,
};

export function AddressSuggestions({ query, onSubmitQuery, onClose }: AddressSuggestionsProps) {
    const { browser, tabs, bookmarks, visitedPages } = useServices();
    const engineName = SEARCH_ENGINES[useSetting('searchEngine')].name;
    const browserState = useBrowserState(state => state);
    const rules = useSiteRules();
    const isAddress = parseTypedAddress(query) !== null;
    const suggestions = getAddressSuggestions(query, {
        otherTabs: browserState.tabs.filter(tab => tab.id !== browserState.activeTabId),
        bookmarks: useStore(bookmarks.store).value,
        visitedPages: useStore(visitedPages.store).value,
        isDistractingUrl: url => rules.matchUrl(url)?.isDistracting === true,
    });

    function openSuggestion(suggestion: AddressSuggestion) {
        onClose();
        if (suggestion.source === 'tab') {
            tabs.selectTab(suggestion.tabId);
        } else {
            browser.openUrl(suggestion.url);
        }
    }

    return (
        <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={[layout.pageColumn, styles.content]}>
            {query !== '' && (
                <RowGroup>
                    <Row
                        icon={isAddress ? Globe : Search}
                        title={query}
                        description={isAddress ? 'Open this address' : `Search with ${engineName}`}
                        isTruncated
                        shouldGuardDoubleTap
                        onPress={onSubmitQuery}
                    />
                </RowGroup>
            )}
            {suggestions.length > 0 && (
                <Section title="From this phone">
                    <RowGroup>
                        {suggestions.map(suggestion => (
                            <Row
                                key={suggestion.url}
                                host={getHost(suggestion.url) ?? ''}
                                title={suggestion.title || abbreviateUrl(suggestion.url)}
                                description={abbreviateUrl(suggestion.url)}
                                badge={suggestion.source === 'tab' && <Badge label="Open tab" color="accent" />}
                                trailing={SOURCE_ICONS[suggestion.source]}
                                shouldGuardDoubleTap
                                onPress={() => openSuggestion(suggestion)}
                            />
                        ))}
                    </RowGroup>
                </Section>
            )}
            {query === '' && suggestions.length === 0 && (
                <HelpText>
                    Type a site, or words to search with {engineName}. Nothing is sent until you press Go.
                </HelpText>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: SPACING.md },
});
