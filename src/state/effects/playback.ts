import { dequal } from 'dequal';
import { MAX_BACKGROUND_MS } from '../../constants/limits';
import { getRemainingQuotaMs } from '../../tracking/quota';
import type { RuntimeState } from '../../tracking/runtimeState';
import type { Device, MediaNotification } from '../../types/device';
import { findTab } from '../../utils/tabs';
import { getHost } from '../../utils/url';
import type { PageHandles } from '../browser/pageHandles';
import type { Effect } from '../runtime';
import { getNewDocumentTabId } from './pageConfig';

function getMediaNotification({ browser, preferences }: RuntimeState): MediaNotification | null {
    const tab = findTab(browser, browser.playbackTabId);
    const domain = tab && getHost(tab.url);
    return domain && preferences.settings.backgroundPlay
        ? { title: tab.title || domain, domain, isPlaying: tab.isAudible }
        : null;
}

export function createBackgroundPlayEffect({ media, notifications }: Device): Effect {
    return ({ previous, state }) => {
        if (state.preferences.settings !== previous.preferences.settings) {
            media.setBackgroundPlayEnabled(state.preferences.settings.backgroundPlay);
        }
        const notification = getMediaNotification(state);
        if (!dequal(notification, getMediaNotification(previous))) {
            notifications.setMediaNotification(notification);
        }
    };
}

/** iOS may freeze the app while its page plays on, so in the background the page enforces the quota itself. */
export function createPlaybackTimeoutEffect(pages: PageHandles): Effect {
    let timeoutTabId: string | null = null;

    return ({ event, previous, state: { browser, policy, calendar } }) => {
        const isDateChanged = calendar.date !== previous.calendar.date;
        if (event.type !== 'lifecycleChanged' && !isDateChanged && getNewDocumentTabId(event) === null) {
            return;
        }
        const tab = findTab(browser, browser.playbackTabId);
        if (tab && browser.lifecycleState === 'background') {
            const remainingMs = getRemainingQuotaMs(policy.quotas, getHost(tab.url) ?? '');
            const timeoutMs = remainingMs <= MAX_BACKGROUND_MS ? remainingMs : null;
            timeoutTabId = tab.id;
            pages.sendCommand(tab.id, { type: 'setPlaybackTimeout', timeoutMs });
        } else {
            pages.sendCommand(timeoutTabId, { type: 'setPlaybackTimeout', timeoutMs: null });
            timeoutTabId = null;
        }
    };
}
