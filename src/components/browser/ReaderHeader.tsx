import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { READER_TEXT_SIZES } from '../../constants/reader';
import { useArePreferencesLoaded } from '../../hooks/useLoadState';
import { useSetting } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useIsNarrow } from '../../hooks/useWindowShape';
import { layout } from '../../theme/layout';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import type { Article } from '../../types/reader';
import { formatMinutes } from '../../utils/formatting';
import { getReadingMinutes } from '../../utils/readerDocument';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

function TextSizeButtons() {
    const { preferences } = useServices();
    const currentSize = useSetting('readerTextSize');
    const isLoaded = useArePreferencesLoaded('settings');
    const steps = [
        { icon: AArrowDown, label: 'Smaller text', size: READER_TEXT_SIZES.filter(size => size < currentSize).pop() },
        { icon: AArrowUp, label: 'Larger text', size: READER_TEXT_SIZES.find(size => size > currentSize) },
    ];
    return steps.map(({ icon, label, size }) => (
        <IconButton
            key={label}
            icon={icon}
            label={label}
            variant="outlined"
            isDisabled={size === undefined || !isLoaded}
            onPress={() => preferences.updateSettings({ readerTextSize: size })}
        />
    ));
}

export function ReaderHeader({ article }: { article: Article | null }) {
    const { browser } = useServices();
    const sideStyle = [styles.side, !useIsNarrow() && styles.equalSide];
    return (
        <View style={[layout.pageColumn, styles.header]}>
            <View style={sideStyle}>
                <IconButton icon={X} label="Close reader view" variant="outlined" onPress={browser.closeReader} />
            </View>
            <AppText
                role="heading"
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={1.4}
                style={[layout.fill, layout.centeredText]}>
                {article ? `Reader · ${formatMinutes(getReadingMinutes(article.wordCount))}` : 'Reader'}
            </AppText>
            <View style={sideStyle}>{article && <TextSizeButtons />}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
    side: { minWidth: TOUCH_TARGET_SIZE, flexDirection: 'row', gap: SPACING.sm },
    // The same width on both sides centers the title.
    equalSide: { minWidth: 2 * TOUCH_TARGET_SIZE + SPACING.sm },
});
