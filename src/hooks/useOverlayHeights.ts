import { useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

type OverlayName = 'banner' | 'snackbar';

/** Module state, because the banner is mounted outside the screens. */
const heightStore = createStore<Record<OverlayName, number>>(() => ({ banner: 0, snackbar: 0 }));

/** An overlay that is not shown has height 0. */
export function useOverlayHeights(): Record<OverlayName, number> {
    return useStore(heightStore);
}

/** Returns the `onLayout` handler that publishes the height of overlay `name`, for as long as `isVisible`. */
export function useOverlayLayout(name: OverlayName, isVisible: boolean) {
    useEffect(() => (isVisible ? () => heightStore.setState({ [name]: 0 }) : undefined), [name, isVisible]);
    return ({ nativeEvent }: LayoutChangeEvent) => heightStore.setState({ [name]: nativeEvent.layout.height });
}
