import { View } from 'react-native';
import { CATEGORY_COLORS } from '../../theme/usageColors';
import { formatRatio } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Ring } from '../Ring';

interface FocusRingProps {
    /** A percentage, or null without time in work hours. */
    focusRatio: number | null;
    isLarge?: boolean;
}

const ARC_GAP = 0.012;

function getArcs(focusRatio: number) {
    const boundary = focusRatio / 100;
    const gap = boundary > 0 && boundary < 1 ? ARC_GAP : 0;
    return [
        { start: 0, end: boundary - gap, color: CATEGORY_COLORS.focus },
        { start: boundary, end: 1 - gap, color: CATEGORY_COLORS.distraction },
    ];
}

export function FocusRing({ focusRatio, isLarge }: FocusRingProps) {
    return (
        <View accessible aria-label={focusRatio === null ? 'No focus ratio yet' : `Focus ratio ${focusRatio}%`}>
            <Ring
                size={isLarge ? 92 : 76}
                strokeWidth={isLarge ? 9 : 8}
                arcs={focusRatio === null ? [] : getArcs(focusRatio)}>
                <AppText variant={isLarge ? 'title' : 'body'} weight="700" allowFontScaling={false}>
                    {formatRatio(focusRatio)}
                </AppText>
                <AppText variant="footnote" color="textSecondary" allowFontScaling={false}>
                    focus
                </AppText>
            </Ring>
        </View>
    );
}
