import { createFakeClock } from '../dev/fakeClock';
import { createFakeLifecycle } from '../dev/fakeLifecycle';
import { createFakeLinks } from '../dev/fakeLinks';
import { createFakeMedia } from '../dev/fakeMedia';
import { createFakeNetwork } from '../dev/fakeNetwork';
import { createFakeNotifications } from '../dev/fakeNotifications';
import { createFakeScreenReader } from '../dev/fakeScreenReader';
import { createFakeStore } from '../dev/fakeStore';
import { createFakeAlerts } from './fakeAlerts';
import { createFakeFiles } from './fakeFiles';
import { assertKnownFields } from './knownFields';

/** A Wednesday, inside the default work hours. */
const DEFAULT_TIME = '2027-03-10T10:00:00Z';

/** A Device without a page view, for tests and benchmarks that drive the services directly. */
export function createFakeDevice({
    time = DEFAULT_TIME,
    timeZone = 'UTC',
    store = createFakeStore(),
    initialUrl = null,
    ...unknownOptions
} = {}) {
    assertKnownFields('the device options', unknownOptions);
    const calls = { clearBrowsingDataCount: 0 };
    return {
        calls,
        store,
        alerts: createFakeAlerts(),
        clock: createFakeClock(new Date(time).getTime(), timeZone),
        lifecycle: createFakeLifecycle(),
        network: createFakeNetwork(),
        screenReader: createFakeScreenReader(),
        links: createFakeLinks(initialUrl),
        files: createFakeFiles(),
        notifications: createFakeNotifications(),
        media: createFakeMedia(),
        haptics: { playImpact() {} },
        setThemeMode() {},
        async clearBrowsingData() {
            calls.clearBrowsingDataCount += 1;
        },
    };
}

/** The options for a device that starts where `device` is now, as after the app is killed. */
export function getRestartOptions({ clock, store }) {
    return { time: clock.getTime(), timeZone: clock.getTimeZone(), store: createFakeStore(store.entries) };
}

/** Resolves after every promise callback that is already queued, such as those of the fake store. */
export function flushPromises() {
    return new Promise(resolve => setImmediate(resolve));
}
