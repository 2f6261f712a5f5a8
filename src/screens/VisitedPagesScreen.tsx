import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppTextInput } from '../components/AppTextInput';
import { VisitedPageRow } from '../components/browser/VisitedPageRow';
import { Dialog } from '../components/Dialog';
import { FieldBox } from '../components/FieldBox';
import { Icon } from '../components/Icon';
import { IconBox } from '../components/IconBox';
import { IconButton } from '../components/IconButton';
import { PromptCard } from '../components/PromptCard';
import { ScreenList } from '../components/ScreenList';
import { EditorFrame } from '../components/settings/EditorFrame';
import { useToday } from '../hooks/useRuntime';
import { useServices } from '../hooks/useServices';
import { SPACING } from '../theme/tokens';
import type { ScreenProps } from '../types/navigation';
import { filterPages, listDatedPages } from '../utils/visitedPages';

const SEARCH_LABEL = 'Search visited pages';

function SearchField({ query, onChange }: { query: string; onChange(query: string): void }) {
    return (
        <FieldBox style={styles.searchField}>
            <Icon icon={Search} color="textSecondary" />
            <AppTextInput
                aria-label={SEARCH_LABEL}
                placeholder={SEARCH_LABEL}
                value={query}
                onChangeText={onChange}
                returnKeyType="search"
            />
            {query !== '' && (
                <IconButton icon={CircleX} label="Clear search" variant="subtle" onPress={() => onChange('')} />
            )}
        </FieldBox>
    );
}

export function VisitedPagesScreen({ navigation }: ScreenProps<'VisitedPages'>) {
    const { visitedPages, browser } = useServices();
    const { value, isLoaded } = useStore(visitedPages.store);
    const { timeZone } = useToday();
    const [query, setQuery] = useState('');
    const [isConfirming, setConfirming] = useState(false);
    const allPages = useMemo(() => listDatedPages(value, timeZone), [value, timeZone]);
    const pages = filterPages(allPages, query);
    const hasPages = allPages.length > 0;

    function openPage(url: string) {
        browser.openUrl(url);
        navigation.goBack();
    }

    function clearPages() {
        setConfirming(false);
        setQuery('');
        visitedPages.clearPages();
    }

    const emptyState = (
        <PromptCard
            illustration={<IconBox icon={Clock} size={40} color="accent" />}
            title="No visited pages yet"
            message="The pages you open are listed here by day, so you can find them again."
            button={{ label: 'Start browsing', onPress: navigation.goBack }}
        />
    );
    const noMatchState = (
        <View style={styles.noMatch}>
            <PromptCard
                illustration={<IconBox icon={SearchX} size={40} />}
                title="No pages match"
                message="Try another word from the page’s title or address."
            />
        </View>
    );

    return (
        <EditorFrame
            isLoaded={isLoaded}
            title="Visited pages"
            subtitle="Kept on this phone only"
            action={
                hasPages && (
                    <IconButton
                        icon={Trash}
                        label="Clear visited pages"
                        variant="outlined"
                        onPress={() => setConfirming(true)}
                    />
                )
            }>
            <ScreenList
                items={pages}
                getKey={page => page.url}
                renderRow={(page, index) => (
                    <VisitedPageRow
                        page={page}
                        isFirstOfDay={page.date !== pages[index - 1]?.date}
                        isLastOfDay={page.date !== pages[index + 1]?.date}
                        onPress={() => openPage(page.url)}
                    />
                )}
                header={hasPages ? <SearchField query={query} onChange={setQuery} /> : emptyState}
                footer={hasPages && pages.length === 0 && noMatchState}
            />
            {isConfirming && (
                <Dialog
                    icon={Trash}
                    title="Clear visited pages?"
                    message="This empties the whole list. Your tabs, bookmarks and usage history stay."
                    confirmLabel="Clear"
                    isDestructive
                    onConfirm={clearPages}
                    onCancel={() => setConfirming(false)}
                />
            )}
        </EditorFrame>
    );
}

const styles = StyleSheet.create({
    searchField: { gap: SPACING.sm },
    noMatch: { marginTop: SPACING.md },
});
