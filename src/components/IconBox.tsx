import type { LucideIcon } from 'lucide-react-native';
import { useColors } from '../hooks/useColors';
import { getTint, type ColorRole } from '../theme/colors';
import { Icon } from './Icon';
import { RoundedBox } from './RoundedBox';

interface IconBoxProps {
    icon: LucideIcon;
    size?: number;
    /** Tints the box; without it the box is neutral. */
    color?: ColorRole;
}

export function IconBox({ icon, size = 32, color }: IconBoxProps) {
    const colors = useColors();
    return (
        <RoundedBox size={size} backgroundColor={color ? getTint(colors[color]) : colors.surfaceVariant}>
            <Icon icon={icon} size={size / 2} color={color} />
        </RoundedBox>
    );
}
