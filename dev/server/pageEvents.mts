import type { CDPSession, Page } from 'playwright-core';
import type { PageError, PageEvent } from '../../src/types/page';
import type { PageOutput } from '../protocol.mts';
import { createTaskQueue, logUnexpectedError } from './taskQueue.mts';

interface PageEventOptions {
    page: Page;
    cdp: CDPSession;
    mainFrameId: string;
    sendOutput(output: PageOutput): void;
}

const ERROR_KINDS: [RegExp, PageError['kind']][] = [
    [/INTERNET_DISCONNECTED/, 'offline'],
    [/NAME_/, 'dns'],
    [/TIMED_OUT/, 'timeout'],
    [/CERT_|SSL_/, 'certificate'],
    [/CONNECTION_|ADDRESS_|EMPTY_RESPONSE/, 'connection'],
];

// Navigations to other schemes are canceled, or Chromium would open them in this computer's own apps.
const BRIDGE_SCRIPT = `
    window.ReactNativeWebView = { postMessage: data => void window.postPreviewMessage(data) };
    window.navigation.addEventListener('navigate', event => {
        if (!/^(https?|about|blob|data):/.test(event.destination.url)) {
            event.preventDefault();
            window.requestPreviewNavigation(event.destination.url);
        }
    });
`;

// A window opens as a tab, without an opener. One without a URL does so when its location is set.
const BLANK_WINDOW_SCRIPT = `{
    const openWindow = window.open.bind(window);
    const openUrl = url => void openWindow(url);
    window.open = (url, ...options) => {
        if (url && url !== 'about:blank') {
            return openWindow(url, ...options);
        }
        const location = Object.defineProperty({ assign: openUrl, replace: openUrl }, 'href', { set: openUrl });
        const blankWindow = { closed: false, document: document.implementation.createHTMLDocument(), close() {}, focus() {} };
        return Object.defineProperty(blankWindow, 'location', { get: () => location, set: openUrl });
    };
}`;

/** Playwright opens each page at about:blank, an entry that a phone's web view does not have. */
export function getFirstEntryIndex(entries: { url: string }[]): number {
    return entries[0]?.url === 'about:blank' ? 1 : 0;
}

function createPageError(code: string): PageError {
    return { kind: ERROR_KINDS.find(([pattern]) => pattern.test(code))?.[1] ?? 'unknown', code };
}

/** Translates the main frame's CDP events to `PageEvent`s and forwards the page script's messages. */
export async function reportPageEvents({ page, cdp, mainFrameId, sendOutput }: PageEventOptions): Promise<void> {
    // A commit reads the history first. The queue keeps later events from overtaking it.
    const enqueueTask = createTaskQueue();
    const sendEvent = (event: PageEvent) => enqueueTask(() => sendOutput({ type: 'event', event }));
    let documentRequestId = '';
    let errorCode = '';
    let isErrorDocument = false;

    async function sendCommit(url: string) {
        const { result } = await cdp.send('Runtime.evaluate', { expression: 'document.title' });
        const { entries, currentIndex } = await cdp.send('Page.getNavigationHistory');
        const canGoBack = currentIndex > getFirstEntryIndex(entries);
        const canGoForward = currentIndex < entries.length - 1;
        const title = String(result.value ?? '');
        sendOutput({ type: 'event', event: { type: 'commit', url, title, canGoBack, canGoForward } });
    }

    cdp.on('Network.requestWillBeSent', ({ requestId, type, frameId }) => {
        if (type === 'Document' && frameId === mainFrameId) {
            documentRequestId = requestId;
            errorCode = 'ERR_FAILED';
        }
    });
    cdp.on('Network.loadingFailed', ({ requestId, errorText }) => {
        if (requestId === documentRequestId) {
            errorCode = errorText.replace('net::', '');
        }
    });
    cdp.on('Page.frameNavigated', ({ frame }) => {
        if (frame.id !== mainFrameId) {
            return;
        }
        isErrorDocument = Boolean(frame.unreachableUrl);
        if (frame.unreachableUrl) {
            sendEvent({
                type: 'error',
                url: frame.unreachableUrl,
                error: createPageError(errorCode),
                isPageReplaced: true,
            });
        } else {
            enqueueTask(() => sendCommit(frame.url + (frame.urlFragment ?? '')));
            sendEvent({ type: 'progress', progress: 0.6 });
        }
    });
    cdp.on('Page.navigatedWithinDocument', ({ frameId, url }) => {
        if (frameId === mainFrameId) {
            enqueueTask(() => sendCommit(url));
        }
    });
    cdp.on('Page.frameStoppedLoading', ({ frameId }) => {
        if (frameId === mainFrameId) {
            sendEvent({ type: 'loadEnd' });
        }
    });
    cdp.on('Page.windowOpen', ({ url }) => sendEvent({ type: 'openWindow', url }));
    page.on('popup', popup => popup.close().catch(logUnexpectedError));
    page.on('download', download => sendEvent({ type: 'download', url: download.url() }));
    page.on('crash', () => sendOutput({ type: 'event', event: { type: 'crash' } }));

    await Promise.all([
        page.exposeFunction('postPreviewMessage', (data: unknown) => {
            if (!isErrorDocument) {
                enqueueTask(() => sendOutput({ type: 'postMessage', data }));
            }
        }),
        page.exposeBinding('requestPreviewNavigation', ({ frame }, url: unknown) => {
            if (frame === page.mainFrame()) {
                enqueueTask(() => sendOutput({ type: 'navigationRequest', url: String(url), requestId: null }));
            }
        }),
        page.addInitScript(BRIDGE_SCRIPT),
        page.addInitScript(BLANK_WINDOW_SCRIPT),
        cdp.send('Page.enable'),
        cdp.send('Network.enable'),
    ]);
}
