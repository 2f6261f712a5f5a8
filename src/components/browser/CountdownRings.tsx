import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { getTint } from '../../theme/colors';
import { Icon } from '../Icon';
import { Ring } from '../Ring';

/** The interstitial's illustration. `progress` runs from 0 to 1. */
export function CountdownRings({ progress }: { progress: number }) {
    const colors = useColors();
    const circleStyle = [styles.circle, { backgroundColor: getTint(colors.accent) }];
    return (
        <View style={circleStyle}>
            <View style={circleStyle}>
                <Ring size={104} strokeWidth={5} arcs={[{ start: 0, end: progress, color: 'accent' }]}>
                    <Icon icon={Wind} size={38} color="accent" />
                </Ring>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { padding: 22, borderRadius: '50%' },
});
