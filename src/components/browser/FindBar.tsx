import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useActiveTab } from '../../hooks/useTabs';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { FieldBox } from '../FieldBox';
import { IconButton } from '../IconButton';
import { BottomBar } from './BottomBar';

export function FindBar({ onClose }: { onClose(): void }) {
    const { findInPage } = useServices().browser;
    const [text, setText] = useState('');
    const { matchCount, matchIndex } = useActiveTab(tab => tab.findResult ?? { matchCount: 0, matchIndex: 0 });
    const query = text.trim();
    const hasMatches = query !== '' && matchCount > 0;

    useEffect(() => findInPage(query, 0), [findInPage, query]);
    useEffect(() => () => findInPage('', 0), [findInPage]);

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
                {query !== '' && (
                    <AppText variant="caption" color="textSecondary" aria-live="polite" maxFontSizeMultiplier={1.2}>
                        {hasMatches ? `${matchIndex + 1} of ${matchCount}` : 'No match'}
                    </AppText>
                )}
            </FieldBox>
            <IconButton
                icon={ChevronUp}
                label="Previous match"
                isDisabled={!hasMatches}
                onPress={() => findInPage(query, matchIndex + matchCount - 1)}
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
