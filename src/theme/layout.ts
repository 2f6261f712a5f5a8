import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, SPACING } from './tokens';

export const layout = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    /** A label and a value at opposite ends, on two lines when large text needs them. */
    spreadRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.sm,
    },
    wrapRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    /** Chips bring their own vertical spacing, as part of their touch target. */
    chipRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    tightStack: { gap: SPACING.sm },
    stack: { gap: SPACING.md },
    pageColumn: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: PAGE_MARGIN },
    centeredText: { textAlign: 'center' },
});
