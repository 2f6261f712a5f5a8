import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { ADDRESS_LABEL } from '../../constants/labels';
import { useServices } from '../../hooks/useServices';
import { useActiveTab } from '../../hooks/useTabs';
import { layout } from '../../theme/layout';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { getDisplayUrl, hasLoadedPage } from '../../utils/tabs';
import { getHost, getScheme } from '../../utils/url';
import { AppText } from '../AppText';
import { FieldBox } from '../FieldBox';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

export function AddressBar({ onEdit }: { onEdit(): void }) {
    const { browser } = useServices();
    const { url, isLoaded, isLoading } = useActiveTab(tab => ({
        url: getDisplayUrl(tab),
        isLoaded: hasLoadedPage(tab),
        isLoading: tab.isLoading,
    }));
    const host = getHost(url);
    const isSecure = isLoaded && getScheme(url) === 'https';
    const isInsecure = isLoaded && !isSecure;

    return (
        <FieldBox>
            <Touchable
                aria-label={ADDRESS_LABEL}
                aria-valuetext={isInsecure ? `Not secure, ${host}` : (host ?? undefined)}
                onPress={onEdit}
                style={styles.address}>
                {host === null && <Icon icon={Search} color="textSecondary" />}
                {isSecure && <Icon icon={Lock} size={14} color="textSecondary" />}
                {isInsecure && (
                    <AppText variant="caption" weight="500" color="warningText" maxFontSizeMultiplier={1.2}>
                        Not secure
                    </AppText>
                )}
                {/* The end of a host identifies the site, so a long one loses its start. */}
                <AppText
                    weight={host ? '500' : '400'}
                    color={host ? 'text' : 'textSecondary'}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.5}
                    ellipsizeMode={host ? 'head' : 'tail'}
                    style={layout.shrink}>
                    {host ?? ADDRESS_LABEL}
                </AppText>
            </Touchable>
            {isLoading && <IconButton icon={X} label="Stop" variant="subtle" onPress={browser.stopLoading} />}
            {!isLoading && host !== null && (
                <IconButton icon={RotateCw} label="Reload" variant="subtle" onPress={browser.reloadPage} />
            )}
        </FieldBox>
    );
}

const styles = StyleSheet.create({
    address: { flex: 1, minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
