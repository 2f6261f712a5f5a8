import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { getColors } from '../theme/colors';

// The mark keeps its colors in every theme.
const { surface, border, accent, text } = getColors('dark', 'blue');

export function Logo({ size }: { size: number }) {
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 96 96">
                <Rect x={1} y={1} width={94} height={94} rx={26} fill={surface} stroke={border} strokeWidth={1.5} />
                <Path
                    d="M48 22a26 26 0 1 0 26 26v26"
                    fill="none"
                    stroke={accent}
                    strokeWidth={9}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                <Circle cx={66.4} cy={29.6} r={5} fill={text} />
            </Svg>
        </View>
    );
}
