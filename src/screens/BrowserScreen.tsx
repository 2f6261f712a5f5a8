import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { AddressEditor } from '../components/browser/AddressEditor';
import { BrowserMenu } from '../components/browser/BrowserMenu';
import { ExternalLinkDialog } from '../components/browser/ExternalLinkDialog';
import { FindBar } from '../components/browser/FindBar';
import { LinkSheet } from '../components/browser/LinkSheet';
import { PageArea } from '../components/browser/PageArea';
import { ScrollStopSheet } from '../components/browser/ScrollStopSheet';
import { Toolbar } from '../components/browser/Toolbar';
import { FocusDialog } from '../components/FocusDialog';
import { ScreenBackground } from '../components/ScreenBackground';
import { Snackbar } from '../components/Snackbar';
import { useLongPressedLink } from '../hooks/useLongPressedLink';
import { useRestrictionRoute } from '../hooks/useRestrictionRoute';
import { useServices } from '../hooks/useServices';
import { useSystemBack } from '../hooks/useSystemBack';
import { layout } from '../theme/layout';

type Panel = 'address' | 'menu' | 'find' | 'focus';

export function BrowserScreen() {
    const { browser, tabs, restrictions, externalLinks, incomingLinks } = useServices();
    const restriction = useRestrictionRoute();
    const [panel, setPanel] = useState<Panel | null>(null);
    const closePanel = useCallback(() => setPanel(null), []);
    const isPanelCovering = panel !== null && panel !== 'find';
    const { link, clearLink } = useLongPressedLink(isPanelCovering);
    const isScrollStopVisible = restriction?.kind === 'scrollInterstitial' && !isPanelCovering;
    const isSheetVisible = panel === 'menu' || isScrollStopVisible || link !== null;

    function leaveFeed() {
        closePanel();
        restrictions.leaveRestrictedSite();
    }

    /** The find bar closes too, since the link may open in another tab. */
    function closeLinkSheet() {
        clearLink();
        closePanel();
    }

    useFocusEffect(
        useCallback(() => {
            tabs.setBrowserFocused(true);
            return () => {
                tabs.setBrowserFocused(false);
                externalLinks.dismissLink();
                closePanel();
            };
        }, [tabs, externalLinks, closePanel]),
    );
    useEffect(() => tabs.unmountAllPages, [tabs]);
    useEffect(() => incomingLinks.subscribeToOpenedLinks(closePanel), [incomingLinks, closePanel]);
    useSystemBack(() => {
        if (isScrollStopVisible) {
            leaveFeed();
            return true;
        }
        clearLink();
        closePanel();
        return link !== null || panel !== null || browser.goBack();
    });

    return (
        <View style={layout.fill}>
            {/* On iOS the web view moves its own content above the keyboard. */}
            <ScreenBackground shouldAvoidKeyboard={Platform.OS === 'android' || panel !== null}>
                <View style={layout.fill}>
                    {/* Not collapsable, or toggling aria-hidden would detach and reattach every web view. */}
                    <View collapsable={false} aria-hidden={isPanelCovering || isSheetVisible} style={layout.fill}>
                        <View style={layout.fill}>
                            <PageArea />
                            {!isSheetVisible && <Snackbar />}
                        </View>
                        {panel === 'find' && <FindBar onClose={closePanel} />}
                        {panel !== 'find' && panel !== 'address' && (
                            <Toolbar onEditAddress={() => setPanel('address')} onOpenMenu={() => setPanel('menu')} />
                        )}
                    </View>
                    {panel === 'address' && <AddressEditor onClose={closePanel} />}
                </View>
            </ScreenBackground>
            {panel === 'menu' && <BrowserMenu onClose={closePanel} onOpenPanel={setPanel} />}
            {panel === 'focus' && <FocusDialog onClose={closePanel} />}
            {link && <LinkSheet link={link} onClose={closeLinkSheet} />}
            {isScrollStopVisible && <ScrollStopSheet onLeave={leaveFeed} />}
            <ExternalLinkDialog />
        </View>
    );
}
