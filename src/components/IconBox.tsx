import type { LucideIcon } from 'lucide-react-native';
import { useColors } from '../hooks/useColors';
import { getTint } from '../theme/colors';
import { getMarkColor, type MarkColor } from '../theme/markColors';
import { RoundedBox } from './RoundedBox';

interface IconBoxProps {
    icon: LucideIcon;
    size?: number;
    /** Tints the box; without it the box is neutral. */
    color?: MarkColor;
}

export function IconBox({ icon: Glyph, size = 32, color }: IconBoxProps) {
    const colors = useColors();
    const glyphColor = getMarkColor(colors, color ?? 'text');
    return (
        <RoundedBox size={size} backgroundColor={color ? getTint(glyphColor) : colors.surfaceVariant}>
            <Glyph size={size / 2} color={glyphColor} />
        </RoundedBox>
    );
}
