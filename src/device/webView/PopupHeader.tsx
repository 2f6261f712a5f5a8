import { Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { getColors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { PAGE_MARGIN, RADIUS, ROW_HEIGHT, SPACING } from '../../theme/tokens';
import { FONT_FAMILY, TEXT_STYLES } from '../../theme/typography';
import { getHost, getScheme } from '../../utils/url';
import type { PopupState } from './usePopup';

interface PopupHeaderProps {
    state: PopupState;
    onClose(): void;
}

function getWarning({ url, hasError }: PopupState): string | null {
    if (hasError) {
        return 'Couldn’t load this page';
    }
    return getScheme(url ?? '') === 'http' ? 'Not secure' : null;
}

/** The top edge of the popup sheet. The native popup fills the web view below it. */
export function PopupHeader({ state, onClose }: PopupHeaderProps) {
    // `Device.setThemeMode` makes this scheme the app's. The accent color is unused.
    const colors = getColors(useColorScheme() === 'dark' ? 'dark' : 'light', 'blue');
    const warning = getWarning(state);

    return (
        <View style={[styles.backdrop, { backgroundColor: colors.background }]}>
            <View style={[styles.header, { backgroundColor: colors.surface, borderColor: colors.border }]}>
                <View style={[layout.fill, styles.labels]}>
                    {/* The end of a host names its owner, so a long one loses its start. */}
                    <Text
                        role="heading"
                        numberOfLines={1}
                        ellipsizeMode="head"
                        style={[styles.label, { color: colors.text }]}>
                        {getHost(state.url ?? '') ?? 'Pop-up'}
                    </Text>
                    {warning !== null && <Text style={[styles.warning, { color: colors.warningText }]}>{warning}</Text>}
                </View>
                <Pressable
                    role="button"
                    aria-label="Close pop-up"
                    onPress={onClose}
                    style={({ pressed }) => [styles.button, pressed && styles.pressed]}>
                    <Text style={[styles.label, { color: colors.text }]}>Close</Text>
                </Pressable>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    backdrop: { paddingTop: SPACING.sm },
    header: {
        flexDirection: 'row',
        minHeight: ROW_HEIGHT,
        borderWidth: 1,
        borderTopLeftRadius: RADIUS.lg,
        borderTopRightRadius: RADIUS.lg,
    },
    labels: { justifyContent: 'center', paddingLeft: PAGE_MARGIN, paddingVertical: SPACING.xs },
    label: { ...TEXT_STYLES.body, fontFamily: FONT_FAMILY, fontWeight: '600' },
    warning: { ...TEXT_STYLES.caption, fontFamily: FONT_FAMILY },
    button: { justifyContent: 'center', paddingHorizontal: PAGE_MARGIN },
    pressed: { opacity: 0.6 },
});
