import type { Device } from '../src/types/device';
import { createBrowserClient } from './browserClient';
import { PreviewReaderView } from './components/PreviewReaderView';
import { RemotePageView } from './components/RemotePageView';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakeLinks, type FakeLinks, type LinkCall } from './fakeLinks';
import { createFakeMedia } from './fakeMedia';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakeScreenReader } from './fakeScreenReader';
import { createPreviewAlerts } from './previewAlerts';
import { createPreviewClock, saveClockState, type PreviewClock } from './previewClock';
import { createPreviewFiles } from './previewFiles';
import { createPreviewStore } from './previewStore';

export interface DeviceConditions {
    isLocked: boolean;
    isAirplaneMode: boolean;
    isNotificationPermissionDenied: boolean;
    isStorageFailing: boolean;
}

export interface PreviewDevice extends Device {
    clock: PreviewClock;
    lifecycle: FakeLifecycle;
    links: FakeLinks;
    notifications: FakeNotifications;
    setConditions(conditions: DeviceConditions): void;
    /** Ends all timeouts, writes and pages, which leaves the services built on this device inert. */
    shutDown(): void;
}

function formatLinkCall(call: LinkCall): string {
    switch (call.type) {
        case 'openExternalUrl':
            return `Opened ${call.url}`;
        case 'openInOtherBrowser':
            return `Opened ${call.url} in another browser`;
        case 'copyUrl':
            return `Copied ${call.url}`;
        case 'shareUrl':
            return `Shared ${call.url}`;
        case 'openAppSettings':
            return 'Opened the app’s system settings';
        case 'openDefaultBrowserSettings':
            return 'Opened the default browser settings';
    }
}

export function createPreviewDevice(logEvent: (text: string) => void): PreviewDevice {
    const client = createBrowserClient();
    const store = createPreviewStore();
    const clock = createPreviewClock();
    const lifecycle = createFakeLifecycle();
    const network = createFakeNetwork();
    const notifications = createFakeNotifications();

    network.subscribe(isOnline => client.sendMessage({ type: 'setOnline', isOnline }));
    lifecycle.subscribe(state => {
        if (state === 'active') {
            notifications.recordStore.setState({ reminders: [] });
        }
    });

    return {
        store,
        clock,
        lifecycle,
        network,
        notifications,
        alerts: createPreviewAlerts(logEvent),
        haptics: { playImpact() {} },
        links: createFakeLinks(null, call => logEvent(formatLinkCall(call))),
        screenReader: createFakeScreenReader(),
        files: createPreviewFiles(),
        media: createFakeMedia(),
        setThemeMode() {},
        PageView: props => <RemotePageView {...props} client={client} />,
        ReaderView: PreviewReaderView,
        clearBrowsingData: async () => client.sendMessage({ type: 'clearBrowsingData' }),
        setConditions(conditions) {
            store.setWritesFailing(conditions.isStorageFailing);
            notifications.setPermissionGranted(!conditions.isNotificationPermissionDenied);
            network.setOnline(!conditions.isAirplaneMode);
            lifecycle.setState(conditions.isLocked ? 'background' : 'active');
        },
        shutDown() {
            saveClockState(clock);
            clock.holdTime();
            store.setWritesFailing(true);
            client.closeSocket();
        },
    };
}
