import { shallow } from 'zustand/vanilla/shallow';
import { MAX_BACKGROUND_MS } from '../../constants/limits';
import { getRemainingQuotaMs } from '../../tracking/quota';
import { SESSION_TIMEOUT_MS } from '../../tracking/session';
import type { CancelTimeout, Device, MediaAction, MediaNotification } from '../../types/device';
import type { PageCommand } from '../../types/pageScript';
import { getHost } from '../../utils/url';
import type { Preferences } from '../preferences';
import type { Tracker } from '../tracker';
import type { Tabs } from './tabs';

interface Dependencies {
    device: Device;
    preferences: Preferences;
    tabs: Tabs;
    tracker: Tracker;
}

export type Playback = ReturnType<typeof createPlayback>;

/** Background play: the media notification, its buttons, and the end of a tab's right to play off screen. */
export function createPlayback({ device: { clock, media, notifications }, preferences, tabs, tracker }: Dependencies) {
    let shownNotification: MediaNotification | null = null;
    let cancelSilenceTimeout: CancelTimeout | null = null;
    let timeoutTabId: string | null = null;

    const findPlaybackTab = () => tabs.findTab(tabs.store.getState().playbackTabId);
    const releasePlaybackTab = () => tabs.store.setState({ playbackTabId: null });

    function sendToPlaybackTab(command: PageCommand) {
        const tab = findPlaybackTab();
        if (tab) {
            tabs.sendCommand(tab.id, command);
        }
    }

    function stopPlayback() {
        sendToPlaybackTab({ type: 'pauseMedia' });
        releasePlaybackTab();
    }

    function handleMediaAction(action: MediaAction) {
        switch (action) {
            case 'play':
                return sendToPlaybackTab({ type: 'resumeMedia' });
            case 'pause':
                return sendToPlaybackTab({ type: 'pauseMedia' });
            case 'stop':
                return stopPlayback();
        }
    }

    /** Playback survives pauses and track changes, because Android cannot restart its service from the background. */
    function syncPlaybackTab() {
        const tab = findPlaybackTab();
        if (tab && !tab.isAudible) {
            cancelSilenceTimeout ??= clock.scheduleTimeout(releasePlaybackTab, SESSION_TIMEOUT_MS);
        } else {
            cancelSilenceTimeout?.();
            cancelSilenceTimeout = null;
        }
        const canPlay = tab?.isCommitted && !tab.pageConfig.isMediaSuspended;
        if (tabs.store.getState().playbackTabId !== null && !canPlay) {
            releasePlaybackTab();
        }
    }

    function getMediaNotification(): MediaNotification | null {
        const tab = findPlaybackTab();
        const domain = tab && getHost(tab.url);
        if (!domain || !preferences.settings.getValue().backgroundPlay) {
            return null;
        }
        return { title: tab.title || domain, domain, isPlaying: tab.isAudible };
    }

    function syncMediaNotification() {
        const notification = getMediaNotification();
        if (!shallow(notification, shownNotification)) {
            shownNotification = notification;
            notifications.setMediaNotification(notification);
        }
    }

    /** iOS may freeze the app while its page plays on, so in the background the page enforces the quota itself. */
    function syncPlaybackTimeout() {
        const tab = findPlaybackTab();
        if (tab && tabs.store.getState().lifecycleState === 'background') {
            const remainingMs = getRemainingQuotaMs(tracker.store.getState().rules.quotas, getHost(tab.url) ?? '');
            const timeoutMs = remainingMs <= MAX_BACKGROUND_MS ? remainingMs : null;
            timeoutTabId = tab.id;
            tabs.sendCommand(tab.id, { type: 'setPlaybackTimeout', timeoutMs });
        } else if (timeoutTabId !== null) {
            tabs.sendCommand(timeoutTabId, { type: 'setPlaybackTimeout', timeoutMs: null });
            timeoutTabId = null;
        }
    }

    tracker.store.subscribe(() => {
        syncPlaybackTab();
        syncMediaNotification();
    });
    tracker.subscribeToDateChange(syncPlaybackTimeout);
    preferences.settings.subscribe(({ value }) => media.setBackgroundPlayEnabled(value.backgroundPlay));
    notifications.subscribeToMediaActions(handleMediaAction);

    return { stopPlayback, syncPlaybackTimeout };
}
