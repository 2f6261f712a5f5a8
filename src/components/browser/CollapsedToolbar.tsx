import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ADDRESS_LABEL } from '../../constants/labels';
import { useActiveTab } from '../../hooks/useTabs';
import { layout } from '../../theme/layout';
import { PAGE_MARGIN, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { getHost, getScheme } from '../../utils/url';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { BottomBarSurface } from './BottomBar';

const MAX_FONT_SCALE = 1.4;

/** The strip with the host. Its touch target includes the bottom inset. */
export function CollapsedToolbar({ onExpand }: { onExpand(): void }) {
    const insets = useSafeAreaInsets();
    const host = useActiveTab(tab => getHost(tab.url));
    const isSecure = useActiveTab(tab => getScheme(tab.url) === 'https');
    return (
        <BottomBarSurface>
            <Touchable
                aria-label={ADDRESS_LABEL}
                aria-expanded={false}
                shouldGuardDoubleTap
                onPress={onExpand}
                style={[styles.strip, { paddingBottom: insets.bottom }]}>
                <View style={styles.address}>
                    {isSecure ? (
                        <Icon icon={Lock} size={12} color="textSecondary" />
                    ) : (
                        <AppText variant="caption" color="warningText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                            Not secure
                        </AppText>
                    )}
                    <AppText
                        variant="caption"
                        weight="500"
                        numberOfLines={1}
                        ellipsizeMode="head"
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                        style={layout.shrink}>
                        {host}
                    </AppText>
                </View>
            </Touchable>
        </BottomBarSurface>
    );
}

const styles = StyleSheet.create({
    strip: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: PAGE_MARGIN },
    address: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, paddingTop: SPACING.xs },
});
