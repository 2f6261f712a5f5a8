import { SOCKET_PATH } from '../../dev/protocol.mts';
import { pressButtons } from '../controls';
import { ARTICLE_URL, EMPTY, MINUTE_MS, SAMPLE } from './stateInputs';

export async function openArticle(preview, browsingMs, settings = {}) {
    const domainLimits = [{ domain: 'fieldnotes.example', dailyMinutes: 25, enabled: true }];
    await preview.openApp({ ...EMPTY, domainLimits, ...settings });
    await preview.loadPage(ARTICLE_URL);
    await preview.advanceClock(browsingMs);
}

/** Keeps the app's actions that contain `text` from reaching a page, so that they stay pending. */
export function dropPageActions(page, text) {
    return page.routeWebSocket(`**${SOCKET_PATH}`, socket => {
        const server = socket.connectToServer();
        socket.onMessage(message => message.includes(text) || server.send(message));
    });
}

export function blockArticle(preview) {
    return openArticle(preview, 25 * MINUTE_MS, { sessionLimit: { minutes: 60 } });
}

/** The state reached from `options` by viewing `url` for `browsingMinutes`. */
export function createBrowsingState(options, url, browsingMinutes) {
    return async (page, preview) => {
        await preview.openApp({ sessionLimit: { minutes: 240 }, ...options });
        await preview.loadPage(url);
        await preview.advanceClock(browsingMinutes * MINUTE_MS);
    };
}

/** The state reached from `options` by opening Settings and pressing `buttonNames`. */
export function createSettingsState(options, ...buttonNames) {
    return async (page, preview) => {
        await preview.openApp(options);
        await pressButtons(page, 'Settings', ...buttonNames);
    };
}

export const openSettings = createSettingsState(SAMPLE);
export const openLimitForm = createSettingsState(SAMPLE, 'Domain limits', 'Add a limit');
export const openWorkHours = createSettingsState(SAMPLE, 'Work hours');
export const raiseLimit = createSettingsState(SAMPLE, 'Domain limits', 'reddit.com', 'Increase daily limit');
export const STRICT = { ...SAMPLE, settings: { isStrictModeEnabled: true } };
