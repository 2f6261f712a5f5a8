import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
    GestureDetector,
    useCompetingGestures,
    useLongPressGesture,
    useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { CORNER_LABELS } from '../../constants/labels';
import { useCornerDrag } from '../../hooks/useCornerDrag';
import { useOverlayHeights } from '../../hooks/useOverlayHeights';
import { useSetting } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useBrowserState } from '../../hooks/useTabs';
import { MOTION_DURATION_MS, SPACING } from '../../theme/tokens';
import type { BrowserState } from '../../types/browser';
import type { TimerCorner } from '../../types/settings';
import { listOptions } from '../../utils/lists';
import { getActiveTab } from '../../utils/tabs';
import { TimerReadout } from './TimerReadout';

const CORNER_OPTIONS = listOptions(CORNER_LABELS);
const ACCESSIBILITY_ACTIONS = [
    { name: 'activate' },
    { name: 'hide', label: 'Hide timer' },
    ...CORNER_OPTIONS.map(({ value, label }) => ({ name: value, label: `Move to ${label.toLowerCase()}` })),
];

/** A site's own top and bottom bars are up to 56 pt high. */
const SITE_BAR_CLEARANCE = 64;
/** An overlay's distance from the edge of the page, plus a gap. */
const OVERLAY_MARGIN = SPACING.xl;

/** The space between the timer and the top or bottom edge of the page. */
function useClearanceStyle(overlayHeight: number) {
    const height = Math.max(SITE_BAR_CLEARANCE, overlayHeight + OVERLAY_MARGIN);
    return useAnimatedStyle(() => ({ height: withTiming(height, { duration: MOTION_DURATION_MS }) }));
}

/** At the bottom, the timer could be under the keyboard, or cover a text field and its Send button. */
function shouldAvoidBottom(browser: BrowserState): boolean {
    const { hasTypedText, hasBottomTextField } = getActiveTab(browser);
    return browser.isKeyboardOpen || hasTypedText || hasBottomTextField;
}

export function FloatingTimer() {
    const { device, preferences, runtime, snackbar } = useServices();
    const [isExpanded, setExpanded] = useState(false);
    const isTopOnly = useBrowserState(shouldAvoidBottom);
    const overlayHeights = useOverlayHeights();
    const topClearanceStyle = useClearanceStyle(overlayHeights.banner);
    const bottomClearanceStyle = useClearanceStyle(overlayHeights.snackbar);

    function moveTimer(timerCorner: TimerCorner) {
        device.haptics.playImpact();
        preferences.updateSettings({ timerCorner });
    }

    function hideTimer() {
        device.haptics.playImpact();
        runtime.dispatch({ type: 'timerVisibilityChanged', isTimerHidden: true });
        snackbar.showMessage('Timer hidden for this session', () =>
            runtime.dispatch({ type: 'timerVisibilityChanged', isTimerHidden: false }),
        );
    }

    function toggleExpanded() {
        setExpanded(wasExpanded => !wasExpanded);
    }

    function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
        const cornerOption = CORNER_OPTIONS.find(({ value }) => value === actionName);
        if (cornerOption) {
            moveTimer(cornerOption.value);
        } else if (actionName === 'hide') {
            hideTimer();
        } else {
            toggleExpanded();
        }
    }

    const drag = useCornerDrag(useSetting('timerCorner'), isTopOnly, moveTimer);
    const longPress = useLongPressGesture({ testID: 'timerLongPress', runOnJS: true, onActivate: hideTimer });
    const tap = useTapGesture({ testID: 'timerTap', runOnJS: true, onActivate: toggleExpanded });
    const gesture = useCompetingGestures(drag.gesture, longPress, tap);

    return (
        <View style={styles.container}>
            <Animated.View testID="timerTopClearance" style={[styles.spacer, topClearanceStyle]} />
            <View style={styles.area} onLayout={drag.handleAreaLayout}>
                <Animated.View style={[styles.spacer, drag.spacerStyle]} />
                <Animated.View
                    testID="timerPosition"
                    style={[styles.timer, drag.positionStyle]}
                    onLayout={drag.handleItemLayout}>
                    <GestureDetector gesture={gesture}>
                        <TimerReadout
                            isExpanded={isExpanded}
                            accessibilityActions={ACCESSIBILITY_ACTIONS}
                            onAccessibilityAction={handleAccessibilityAction}
                        />
                    </GestureDetector>
                </Animated.View>
            </View>
            <Animated.View testID="timerBottomClearance" style={[styles.bottomClearance, bottomClearanceStyle]} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { position: 'absolute', inset: 0, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
    spacer: { pointerEvents: 'none' },
    // On a short screen this one shrinks, so that the timer stays below a banner.
    bottomClearance: { flexShrink: 1, pointerEvents: 'none' },
    area: { flexGrow: 1, pointerEvents: 'box-none' },
    timer: { position: 'absolute' },
});
