import { getHost } from '../src/utils/url';
import { applySettings, type SettingsInput } from './applySettings';
import type { PreviewState } from './previewState';
import { createSampleEntries } from './sampleData';

export interface PreviewApi {
    /** Fires the timeouts that become due, in order. */
    advanceClock(durationMs: number): void;
    /** Jumps to `isoTime` and holds the clock until it is advanced. */
    setClock(isoTime: string): void;
    setTimeZone(name: string): void;
    setForeground(isForeground: boolean): void;
    setOnline(isOnline: boolean): void;
    setNotificationsDenied(isDenied: boolean): void;
    setWritesFailing(isFailing: boolean): void;
    loadSampleData(): Promise<void>;
    resetData(): Promise<void>;
    applySettings(input: SettingsInput): void;
    /** Delivers `url` as a link from another app. */
    openLink(url: string): void;
    /** The latest sounds, vibrations and outgoing links, as the control panel words them. */
    getEventLog(): string[];
    /** The hosts whose audible playback has been reported to the app. */
    listAudibleHosts(): string[];
}

declare global {
    interface Window {
        /** Assigned once the services have loaded. */
        preview: PreviewApi;
    }
}

export function createPreviewApi({ store, updateConditions, restartApp }: PreviewState): PreviewApi {
    const getDevice = () => store.getState().device;

    return {
        advanceClock: durationMs => getDevice().clock.advanceTime(durationMs),
        setClock(isoTime) {
            const time = Date.parse(isoTime);
            if (Number.isNaN(time)) {
                throw new RangeError(`isoTime must be an ISO 8601 time, got ${isoTime}`);
            }
            const { device, services } = store.getState();
            device.clock.holdTime();
            device.clock.setTime(time);
            // A held clock fires no timeout that would make the runtime read the new time.
            services.runtime.dispatch({ type: 'tick' });
        },
        setTimeZone(name) {
            const { clock, lifecycle } = getDevice();
            clock.setTimeZone(Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone);
            // The app reads the zone when it returns to the foreground.
            if (lifecycle.getState() === 'active') {
                lifecycle.setState('inactive');
                lifecycle.setState('active');
            }
        },
        setForeground: isForeground => updateConditions({ isLocked: !isForeground }),
        setOnline: isOnline => updateConditions({ isAirplaneMode: !isOnline }),
        setNotificationsDenied: isDenied => updateConditions({ isNotificationPermissionDenied: isDenied }),
        setWritesFailing: isFailing => updateConditions({ isStorageFailing: isFailing }),
        loadSampleData() {
            const { clock } = getDevice();
            return restartApp(createSampleEntries(clock.getTime(), clock.getTimeZone()));
        },
        resetData: () => restartApp({}),
        applySettings: input => applySettings(store.getState().services, input),
        openLink: url => getDevice().links.emitUrl(url),
        getEventLog: () => store.getState().eventLog,
        listAudibleHosts() {
            const { tabs } = store.getState().services.runtime.getState().browser;
            return tabs.flatMap(tab => (tab.isAudible && getHost(tab.url)) || []);
        },
    };
}
