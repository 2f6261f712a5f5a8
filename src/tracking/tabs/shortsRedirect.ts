// With `shouldHideYouTubeShorts`, a Short opens in the ordinary player, which has no feed to swipe through.
import { YOUTUBE_DOMAIN } from '../../constants/sites';
import type { OpenTab } from '../../types/browser';
import { findUrlRestriction } from '../restrictions';
import type { RuntimeState } from '../runtimeState';
import { createHistory } from './history';
import { setCurrentEntry } from './historyList';
import { refuseNavigation, remountAtEntry, requestUrl } from './tab';

const SHORT_URL = /^(https?:\/\/[^/?#]+)\/shorts\/([\w-]+)\/?(?:[?#]|$)/;

interface ShortsRedirect {
    videoId: string;
    watchUrl: string;
}

/** Null for the Short that `tab` was last redirected from, because YouTube sometimes redirects back. */
export function findShortsRedirect(tab: OpenTab, url: string, state: RuntimeState): ShortsRedirect | null {
    const [, origin, videoId] = (state.preferences.settings.shouldHideYouTubeShorts && SHORT_URL.exec(url)) || [];
    if (!videoId || videoId === tab.redirectedVideoId || findUrlRestriction(url, state)) {
        return null;
    }
    const isYouTube = state.rules.matchUrl(url)?.patterns.includes(YOUTUBE_DOMAIN);
    return isYouTube ? { videoId, watchUrl: `${origin}/watch?v=${videoId}` } : null;
}

/** Redirects the Short that `tab` is loading or showing. */
export function redirectShort(tab: OpenTab, state: RuntimeState): OpenTab {
    const redirect = tab.attemptedUrl === null && findShortsRedirect(tab, tab.pendingUrl ?? tab.url, state);
    if (!redirect || tab.blockedPattern) {
        return tab;
    }
    const { videoId, watchUrl } = redirect;
    if (tab.pendingUrl) {
        const startNavigation = findUrlRestriction(watchUrl, state) ? refuseNavigation : requestUrl;
        return startNavigation({ ...tab, redirectedVideoId: videoId }, watchUrl);
    }
    // Only a new view removes the Short from the engine's own list.
    const history = createHistory(setCurrentEntry(tab.history, tab.history.index, { url: watchUrl, isInView: false }));
    return remountAtEntry({ ...tab, history, redirectedVideoId: videoId }, history.index);
}
