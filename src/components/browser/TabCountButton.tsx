import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useColors } from '../../hooks/useColors';
import { useBrowserState } from '../../hooks/useTabs';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export function TabCountButton() {
    const colors = useColors();
    const navigation = useAppNavigation();
    const tabCount = useBrowserState(state => state.tabs.length);
    return (
        <Touchable
            aria-label={`Tabs, ${tabCount} open`}
            onPress={() => navigation.navigate('Tabs')}
            style={styles.tabButton}>
            <View style={[styles.tabCount, { borderColor: colors.text }]}>
                <AppText variant="footnote" weight="700" allowFontScaling={false}>
                    {tabCount}
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tabButton: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
    tabCount: {
        width: 22,
        height: 22,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.sm,
        borderWidth: 1.5,
    },
});
