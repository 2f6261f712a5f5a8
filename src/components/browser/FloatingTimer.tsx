import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
    GestureDetector,
    useCompetingGestures,
    useLongPressGesture,
    useTapGesture,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { CORNER_LABELS } from '../../constants/labels';
import { useCornerDrag } from '../../hooks/useCornerDrag';
import { useSetting } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/tokens';
import type { TimerCorner } from '../../types/settings';
import { listOptions } from '../../utils/lists';
import { TimerReadout } from './TimerReadout';

const CORNER_OPTIONS = listOptions(CORNER_LABELS);
const ACCESSIBILITY_ACTIONS = [
    { name: 'activate' },
    { name: 'hide', label: 'Hide timer' },
    ...CORNER_OPTIONS.map(({ value, label }) => ({ name: value, label: `Move to ${label.toLowerCase()}` })),
];

export function FloatingTimer({ url }: { url: string }) {
    const { device, preferences, runtime, snackbar } = useServices();
    const [isExpanded, setExpanded] = useState(false);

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

    const drag = useCornerDrag(useSetting('timerCorner'), moveTimer);
    const longPress = useLongPressGesture({ testID: 'timerLongPress', runOnJS: true, onActivate: hideTimer });
    const tap = useTapGesture({ testID: 'timerTap', runOnJS: true, onActivate: toggleExpanded });
    const gesture = useCompetingGestures(drag.gesture, longPress, tap);

    return (
        <View style={styles.area} onLayout={drag.handleAreaLayout}>
            <Animated.View style={[styles.timer, drag.positionStyle]} onLayout={drag.handleItemLayout}>
                <GestureDetector gesture={gesture}>
                    <TimerReadout
                        url={url}
                        isExpanded={isExpanded}
                        accessibilityActions={ACCESSIBILITY_ACTIONS}
                        onAccessibilityAction={handleAccessibilityAction}
                    />
                </GestureDetector>
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    area: { position: 'absolute', inset: SPACING.md, pointerEvents: 'box-none' },
    timer: { position: 'absolute' },
});
