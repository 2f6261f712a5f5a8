import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { layout } from '../../theme/layout';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { formatMinutes } from '../../utils/formatting';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { OptionChips } from '../OptionChips';

interface MinutesControlProps {
    label: string;
    minutes: number;
    minMinutes?: number;
    maxMinutes: number;
    presets: number[];
    formatValue?(minutes: number): string;
    onChange(minutes: number): void;
}

/** The slider stops at every minute up to 30, then at every 5 up to 2 h, then at every 30. */
function isSliderStop(minutes: number): boolean {
    return minutes <= 30 || minutes % (minutes <= 120 ? 5 : 30) === 0;
}

export function MinutesControl(props: MinutesControlProps) {
    const { label, minutes, minMinutes = 1, maxMinutes, presets, formatValue = formatMinutes, onChange } = props;
    const colors = useColors();
    // Values passed during a drag are only shown, because saving one could trigger the reminder.
    const [draggedMinutes, setDraggedMinutes] = useState<number | null>(null);
    const stops = Array.from({ length: maxMinutes - minMinutes + 1 }, (_, index) => minMinutes + index).filter(
        isSliderStop,
    );
    // Positions start at 1, because the slider treats a value of 0 as unset.
    const getStopMinutes = (position: number) => stops[Math.round(position) - 1] ?? minutes;

    function handleValueChange(position: number) {
        // A screen reader adjusts the value without a drag.
        const setMinutes = draggedMinutes === null ? onChange : setDraggedMinutes;
        setMinutes(getStopMinutes(position));
    }

    function handleDragEnd(position: number) {
        setDraggedMinutes(null);
        onChange(getStopMinutes(position));
    }

    const valueText = formatValue(draggedMinutes ?? minutes);
    return (
        <View>
            <View style={styles.stepper}>
                <IconButton
                    icon={Minus}
                    label={`Decrease ${label.toLowerCase()}`}
                    variant="outlined"
                    isDisabled={minutes <= minMinutes}
                    onPress={() => onChange(minutes - 1)}
                />
                <AppText
                    variant={valueText.length > 7 ? 'title' : 'display'}
                    isTabular
                    style={[layout.fill, layout.centeredText]}>
                    {valueText}
                </AppText>
                <IconButton
                    icon={Plus}
                    label={`Increase ${label.toLowerCase()}`}
                    variant="outlined"
                    isDisabled={minutes >= maxMinutes}
                    onPress={() => onChange(minutes + 1)}
                />
            </View>
            <Slider
                accessibilityLabel={label}
                accessibilityValue={{ text: valueText }}
                value={stops.findIndex(stop => stop >= minutes) + 1}
                minimumValue={1}
                maximumValue={stops.length}
                step={1}
                tapToSeek
                onSlidingStart={() => setDraggedMinutes(minutes)}
                onValueChange={handleValueChange}
                onSlidingComplete={handleDragEnd}
                minimumTrackTintColor={colors.accent}
                maximumTrackTintColor={colors.textDisabled}
                thumbTintColor={colors.accent}
                style={styles.slider}
            />
            <OptionChips
                options={presets.map(value => ({ value, label: formatValue(value) }))}
                value={minutes}
                onChange={onChange}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    slider: { minHeight: TOUCH_TARGET_SIZE },
});
