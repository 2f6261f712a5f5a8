import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useActiveTab } from '../../hooks/useTabs';
import { SPACING } from '../../theme/tokens';
import type { FindResult } from '../../types/pageScript';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { FieldBox } from '../FieldBox';
import { IconButton } from '../IconButton';
import { BottomBar } from './BottomBar';

function formatFindResult({ matchCount, matchIndex, isFinal }: FindResult): string {
    if (matchCount === 0) {
        return isFinal ? 'No match' : 'Finding…';
    }
    return `${matchIndex + 1} of ${isFinal ? matchCount : '…'}`;
}

export function FindBar({ onClose }: { onClose(): void }) {
    const { browser, pages } = useServices();
    const { findInPage } = browser;
    const tabId = useActiveTab(tab => tab.id);
    const [text, setText] = useState('');
    const result = useActiveTab(tab => tab.findResult);
    const isLoading = useActiveTab(tab => tab.isLoading);
    const { matchCount = 0, matchIndex = 0 } = result ?? {};
    const query = text.trim();
    const hasMatches = query !== '' && matchCount > 0;
    const resultText = query !== '' && result ? formatFindResult(result) : undefined;

    useAnnouncement(result?.isFinal ? resultText : undefined);
    // Also repeats the search when another page has loaded.
    useEffect(() => findInPage(query, 0), [findInPage, query, isLoading, tabId]);
    // By the time of the cleanup, another tab can be the active one.
    useEffect(() => () => pages.sendCommand(tabId, { type: 'find', query: '', matchIndex: 0 }), [pages, tabId]);

    return (
        <BottomBar style={styles.bar}>
            <FieldBox borderColor="accent" style={styles.field}>
                <AppTextInput
                    aria-label="Find in page"
                    placeholder="Find in page"
                    value={text}
                    onChangeText={setText}
                    autoFocus
                    returnKeyType="search"
                />
                {resultText !== undefined && (
                    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
                        {resultText}
                    </AppText>
                )}
            </FieldBox>
            <IconButton
                icon={ChevronUp}
                label="Previous match"
                isDisabled={!hasMatches}
                onPress={() => findInPage(query, matchIndex - 1)}
            />
            <IconButton
                icon={ChevronDown}
                label="Next match"
                isDisabled={!hasMatches}
                onPress={() => findInPage(query, matchIndex + 1)}
            />
            <IconButton icon={X} label="Close find" onPress={onClose} />
        </BottomBar>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
    field: { flex: 1, gap: SPACING.xs, marginRight: SPACING.xs, paddingRight: 10 },
});
