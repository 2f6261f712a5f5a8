import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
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
    /** The item that is scrolled into view when the list opens. */
    initialIndex?: number;
}

// Leaves room to scroll the last row above a snackbar.
const END_PADDING = 4 * SPACING.xl;

/** A screen's scrolling content around a virtualized list. */
export function ScreenList<Item>({ items, getKey, renderRow, header, footer, initialIndex }: ScreenListProps<Item>) {
    const insets = useSafeAreaInsets();
    const listRef = useRef<FlashListRef<Item>>(null);

    // `initialScrollIndex` would put the item at the top, and hide earlier items that fit on the screen.
    function revealInitialItem() {
        if (initialIndex) {
            void listRef.current?.scrollToIndex({ index: initialIndex, viewPosition: 0.5, animated: false });
        }
    }

    return (
        <FlashList
            ref={listRef}
            onLoad={revealInitialItem}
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
