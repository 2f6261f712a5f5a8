import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/tokens';
import type { Bookmark } from '../../types/browser';
import { getHost } from '../../utils/url';
import { AppText } from '../AppText';
import { SiteAvatar } from '../SiteAvatar';
import { Touchable } from '../Touchable';

export function BookmarkGrid({ bookmarks }: { bookmarks: Bookmark[] }) {
    const { browser } = useServices();
    return (
        <View style={styles.grid}>
            {bookmarks.map(({ url, title }) => (
                <Touchable key={url} aria-label={title} onPress={() => browser.openUrl(url)} style={styles.tile}>
                    <SiteAvatar host={getHost(url) ?? ''} size={56} />
                    <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.title}>
                        {title}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
    tile: { width: '25%', alignItems: 'center', gap: 6, paddingHorizontal: 1 },
    title: { maxWidth: '100%' },
});
