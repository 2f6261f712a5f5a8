import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useIsLargeText } from '../../hooks/useWindowShape';
import { SPACING } from '../../theme/tokens';
import type { Bookmark } from '../../types/browser';
import { getHost } from '../../utils/url';
import { AppText } from '../AppText';
import { SiteAvatar } from '../SiteAvatar';
import { Touchable } from '../Touchable';

export function BookmarkGrid({ bookmarks }: { bookmarks: Bookmark[] }) {
    const { browser } = useServices();
    const width = useIsLargeText() ? '50%' : '25%';
    return (
        <View style={styles.grid}>
            {bookmarks.map(({ url, title }) => (
                <Touchable
                    key={url}
                    aria-label={title}
                    onPress={() => browser.openUrl(url)}
                    style={[styles.tile, { width }]}>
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
    tile: { alignItems: 'center', gap: 6, paddingHorizontal: 1 },
    title: { maxWidth: '100%' },
});
