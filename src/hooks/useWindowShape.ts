import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.5;

export function useIsLandscape(): boolean {
    const { width, height } = useWindowDimensions();
    return width > height;
}

/** True on small phones, and on larger ones with large text. */
export function useIsNarrow(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < NARROW_WINDOW_WIDTH;
}

export function useIsLargeText(): boolean {
    return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
