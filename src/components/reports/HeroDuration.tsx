import { StyleSheet } from 'react-native';
import { formatDuration } from '../../utils/formatting';
import { AppText } from '../AppText';

/** A duration with large figures and small units. */
export function HeroDuration({ seconds }: { seconds: number }) {
    const parts = formatDuration(seconds).split(/( [a-z]+ ?)/);
    return (
        <AppText variant="hero">
            {parts.map((part, index) =>
                part.startsWith(' ') ? (
                    <AppText key={index} variant="hero" weight="500" color="textSecondary" style={styles.unit}>
                        {part}
                    </AppText>
                ) : (
                    part
                ),
            )}
        </AppText>
    );
}

const styles = StyleSheet.create({
    unit: { fontSize: 19, letterSpacing: -0.4 },
});
