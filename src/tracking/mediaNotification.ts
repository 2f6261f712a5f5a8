import { dequal } from 'dequal';
import { SECOND_MS } from '../constants/time';
import type { MediaNotification } from '../types/device';
import { isInInterval } from '../utils/dates';
import { findTab } from '../utils/tabs';
import { getHost } from '../utils/url';
import type { RuntimeState } from './runtimeState';

const MIN_TITLE_UPDATE_INTERVAL_MS = SECOND_MS;

export interface MediaNotificationState {
    content: MediaNotification | null;
    /** Until this epoch time, a change of only the title waits. */
    titleLockedUntil: number;
}

export const NO_MEDIA_NOTIFICATION: MediaNotificationState = { content: null, titleLockedUntil: 0 };

function getContent({ browser, preferences, mediaNotification }: RuntimeState): MediaNotification | null {
    const tab = findTab(browser, browser.playbackTabId);
    const domain = tab && getHost(tab.url);
    if (!domain || !preferences.settings.backgroundPlay) {
        return null;
    }
    // A later document on the host takes over the title only once it has played.
    const shownTitle = mediaNotification.content?.domain === domain ? mediaNotification.content.title : domain;
    return { title: (tab.hasPlayed && tab.title) || shownTitle, domain, isPlaying: tab.isAudible };
}

export function updateMediaNotification(state: RuntimeState): RuntimeState {
    const { content: shownContent, titleLockedUntil } = state.mediaNotification;
    const content = getContent(state);
    const isTitleLocked = isInInterval(state.time, {
        start: titleLockedUntil - MIN_TITLE_UPDATE_INTERVAL_MS,
        end: titleLockedUntil,
    });
    const comparedContent = isTitleLocked && content ? { ...content, title: shownContent?.title } : content;
    return dequal(comparedContent, shownContent)
        ? state
        : { ...state, mediaNotification: { content, titleLockedUntil: state.time + MIN_TITLE_UPDATE_INTERVAL_MS } };
}
