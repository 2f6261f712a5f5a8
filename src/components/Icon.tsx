import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from '../hooks/useColors';
import type { ColorRole } from '../theme/colors';

interface IconProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorRole;
}

export const Icon = memo(function Icon({ icon: Glyph, size = 18, color = 'text' }: IconProps) {
    const colors = useColors();
    return (
        <View aria-hidden>
            <Glyph size={size} color={colors[color]} />
        </View>
    );
});
