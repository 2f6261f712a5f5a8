import { useState } from 'react';
import { Platform } from 'react-native';
import type { PageEvent } from '../../types/page';
import { isSameOrigin } from './pageUrls';
import type { NavigationState } from './navigationState';

/**
 * Android requires a user gesture for each new media element, which would end background play at a
 * track change. An origin may therefore autoplay once it has been audible. iOS reads the setting at mount only.
 */
export function useAutoplayPermission(state: NavigationState, isBackgroundPlayEnabled: boolean) {
    const [audibleUrl, setAudibleUrl] = useState<string | null>(null);

    function updatePermission(event: PageEvent) {
        if (event.type === 'message' && event.message.type === 'playback' && event.message.isAudible) {
            setAudibleUrl(state.page?.url ?? null);
        } else if (event.type === 'loadStart' || event.type === 'commit') {
            setAudibleUrl(url => (isSameOrigin(event.url, url) ? url : null));
        }
    }

    return {
        isAllowed: Platform.OS === 'android' && isBackgroundPlayEnabled && audibleUrl !== null,
        updatePermission,
    };
}
