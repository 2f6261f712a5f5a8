import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';

export interface ScreenListProps<Item> {
    items: readonly Item[];
    getKey(item: Item): string;
    renderRow(item: Item, index: number): ReactElement;
    header?: ReactNode;
    footer?: ReactNode;
}

// Leaves room to scroll the last row above a snackbar.
const END_PADDING = 4 * SPACING.xl;

/** A screen's scrolling content around a virtualized list. */
export function ScreenList<Item>({ items, getKey, renderRow, header, footer }: ScreenListProps<Item>) {
    const insets = useSafeAreaInsets();
    return (
        <FlashList
            data={items}
            keyExtractor={getKey}
            renderItem={({ item, index }) => <View style={layout.pageColumn}>{renderRow(item, index)}</View>}
            ListHeaderComponent={<View style={layout.pageColumn}>{header}</View>}
            ListFooterComponent={
                <View style={[layout.pageColumn, { paddingBottom: insets.bottom + END_PADDING }]}>{footer}</View>
            }
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
        />
    );
}
