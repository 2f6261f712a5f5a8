import { useEffect, useState } from 'react';
import { findVisibleTab } from '../tracking/activity';
import { createPageLink, type PageLink } from '../utils/pageLink';
import { useRuntimeState } from './useRuntime';
import { useServices } from './useServices';

/** The link of the link sheet. The page cannot replace it, and it is null while anything else covers the page. */
export function useLongPressedLink(isPanelCovering: boolean) {
    const { pageMessages } = useServices();
    const [link, setLink] = useState<PageLink | null>(null);
    const uncoveredTabId = useRuntimeState(state => {
        const tab = findVisibleTab(state);
        return tab && !tab.reader && !tab.isPopupOpen && !isPanelCovering ? tab.id : null;
    });

    useEffect(() => {
        if (uncoveredTabId === null) {
            return undefined;
        }
        const unsubscribe = pageMessages.subscribe(message => {
            if (message.type === 'linkLongPress') {
                setLink(openLink => openLink ?? createPageLink(message.url, message.text));
            }
        });
        return () => {
            unsubscribe();
            setLink(null);
        };
    }, [pageMessages, uncoveredTabId]);

    return { link, clearLink: () => setLink(null) };
}
