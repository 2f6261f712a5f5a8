import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { Button } from './Button';

interface ButtonPairProps {
    secondary: ComponentProps<typeof Button>;
    primary: ComponentProps<typeof Button>;
}

const MIN_BUTTON_WIDTH = 110;

/** Two buttons of equal width, stacked when large text does not fit them side by side. */
export function ButtonPair({ secondary, primary }: ButtonPairProps) {
    const { fontScale } = useWindowDimensions();
    const style = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * Math.min(fontScale, 2), paddingHorizontal: SPACING.sm };
    return (
        <View style={layout.wrapRow}>
            <Button variant="secondary" {...secondary} style={style} />
            <Button {...primary} style={style} />
        </View>
    );
}
