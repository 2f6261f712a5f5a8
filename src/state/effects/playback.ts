import { MAX_BACKGROUND_MS } from '../../constants/limits';
import { getWindowAccess } from '../../tracking/accessPolicy';
import { findEffectiveQuota } from '../../tracking/quota';
import type { RuntimeState } from '../../tracking/runtimeState';
import type { Device } from '../../types/device';
import type { PlaybackTimeouts } from '../../types/pageScript';
import { findTab } from '../../utils/tabs';
import type { PageHandles } from '../browser/pageHandles';
import type { Effect } from '../runtime';
import { getNewDocumentTabId } from './pageConfig';

const NO_TIMEOUTS: PlaybackTimeouts = { timeoutMs: null, blockStartsAt: null, pauseTimeoutMs: null };

export function createBackgroundPlayEffect({ media, notifications }: Device, pages: PageHandles): Effect {
    return ({ previous, state }) => {
        const { preferences, mediaNotification, counting, browser, rules, quotas } = state;
        if (preferences.settings.backgroundPlay !== previous.preferences.settings.backgroundPlay) {
            media.setBackgroundPlayEnabled(preferences.settings.backgroundPlay);
        }
        if (mediaNotification !== previous.mediaNotification) {
            notifications.setMediaNotification(mediaNotification.content);
        }
        // Counting stops after an hour, so a site with a quota must not play on.
        const cappedTab =
            counting.isBackgroundCapReached &&
            !previous.counting.isBackgroundCapReached &&
            findTab(browser, browser.playbackTabId);
        if (cappedTab && findEffectiveQuota(quotas, rules.matchUrl(cappedTab.url))) {
            pages.sendCommand(cappedTab.id, { type: 'pauseMedia' });
        }
    };
}

function getPlaybackTimeouts(url: string, state: RuntimeState): PlaybackTimeouts {
    const { rules, quotas, counting, time } = state;
    const quota = findEffectiveQuota(quotas, rules.matchUrl(url));
    const windowAccess = getWindowAccess(rules.matchUrl(url), state);
    const pauseTimeoutMs = counting.isBackgroundCapReached ? MAX_BACKGROUND_MS : counting.remainingBackgroundMs;
    return {
        timeoutMs: quota?.remainingMs ?? null,
        blockStartsAt: windowAccess.block ? time + windowAccess.remainingMs : null,
        pauseTimeoutMs: quota ? pauseTimeoutMs : null,
    };
}

/** iOS may freeze the app while its page plays on, so in the background the page enforces the limits itself. */
export function createPlaybackTimeoutEffect(pages: PageHandles): Effect {
    let timeoutTabId: string | null = null;

    return ({ event, previous, state }) => {
        const isBoundaryChanged = state.calendar.nextBoundaryAt !== previous.calendar.nextBoundaryAt;
        if (event.type !== 'lifecycleChanged' && !isBoundaryChanged && getNewDocumentTabId(event) === null) {
            return;
        }
        const tab = findTab(state.browser, state.browser.playbackTabId);
        if (tab && state.browser.lifecycleState === 'background') {
            timeoutTabId = tab.id;
            pages.sendCommand(tab.id, { type: 'setPlaybackTimeout', ...getPlaybackTimeouts(tab.url, state) });
        } else {
            pages.sendCommand(timeoutTabId, { type: 'setPlaybackTimeout', ...NO_TIMEOUTS });
            timeoutTabId = null;
        }
    };
}
