import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DOUBLE_TAP_SLOP, doubleTapStore } from './doubleTapGuard';

/**
 * Keeps the second tap of a guarded press from views that are not a Touchable, such as a page or a text field.
 * Must be the last child of a view that fills the window.
 */
export function DoubleTapOverlay() {
    const tap = useStore(doubleTapStore, state => state.guardedTap);
    if (!tap) {
        return null;
    }
    return (
        <View style={[StyleSheet.absoluteFill, styles.container]}>
            <View collapsable={false} style={[styles.target, { left: tap.x, top: tap.y }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { overflow: 'hidden', pointerEvents: 'box-none' },
    target: { position: 'absolute', width: 2 * DOUBLE_TAP_SLOP, height: 2 * DOUBLE_TAP_SLOP, margin: -DOUBLE_TAP_SLOP },
});
