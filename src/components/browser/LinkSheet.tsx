import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Layers from 'lucide-react-native/icons/layers-2';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import type { PageLink } from '../../utils/pageLink';
import { AppText } from '../AppText';
import { Columns } from '../Columns';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { SiteAvatar } from '../SiteAvatar';
import { BottomSheet } from './BottomSheet';

interface LinkSheetProps {
    link: PageLink;
    onClose(): void;
}

export function LinkSheet({ link: { url, host, title, address }, onClose }: LinkSheetProps) {
    const { device, browser, tabs, bookmarks, externalLinks } = useServices();

    useEffect(() => {
        device.haptics.playImpact();
        Keyboard.dismiss();
        browser.dismissPageKeyboard();
    }, [device, browser]);

    function renderAction(icon: LucideIcon, label: string, runAction: () => void) {
        function handlePress() {
            onClose();
            runAction();
        }
        return <Row icon={icon} title={label} trailing={null} onPress={handlePress} />;
    }

    return (
        <BottomSheet closeLabel="Close" onClose={onClose}>
            <View style={layout.row}>
                <SiteAvatar host={host} size={40} />
                <View style={layout.fill}>
                    <AppText role="heading" weight="500" numberOfLines={1}>
                        {title}
                    </AppText>
                    <AppText variant="caption" color="textSecondary">
                        {address}
                    </AppText>
                </View>
            </View>
            <Columns>
                <RowGroup>
                    {renderAction(Plus, 'Open in new tab', () => tabs.openUrlInNewTab(url))}
                    {renderAction(Layers, 'Open in background', () => tabs.openUrlInBackgroundTab(url))}
                </RowGroup>
                <RowGroup>
                    {renderAction(Bookmark, 'Bookmark link', () => bookmarks.addBookmark({ url, title }))}
                    {renderAction(Link, 'Copy link', () => externalLinks.copyUrl(url))}
                    {renderAction(Share, 'Share link', () => externalLinks.shareUrl(url))}
                </RowGroup>
            </Columns>
        </BottomSheet>
    );
}
