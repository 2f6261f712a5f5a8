import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColors } from '../hooks/useColors';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Omit<RowProps, 'trailing' | 'onPress'> {
    isOn: boolean;
    onChange(isOn: boolean): void;
}

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

/** A row that is a switch as a whole. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
    const colors = useColors();
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
    }));
    const track = (
        <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.textDisabled }]}>
            <Animated.View style={[styles.thumb, { backgroundColor: colors.thumb }, thumbStyle]} />
        </View>
    );
    return <Row {...rowProps} role="switch" aria-checked={isOn} trailing={track} onPress={() => onChange(!isOn)} />;
}

const styles = StyleSheet.create({
    track: { width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING, padding: TRACK_PADDING, borderRadius: THUMB_SIZE },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
