import { MAX_ADDRESS_LENGTH } from '../constants/limits';
import type { NavigationKind } from '../types/pageScript';
import { addGlobalListener } from './dom/listeners';
import { History, history, HTMLAnchorElement, navigation, Object, performance } from './globals';
import { postPageMessage } from './postPageMessage';

/** Navigation Timing does not distinguish a replacing navigation from a pushing one. */
const KINDS_BY_TIMING_TYPE: Record<string, NavigationKind> = {
    navigate: 'push',
    reload: 'reload',
    back_forward: 'traverse',
};

/** Returns how the current document was reached. */
export function getNavigationKind(): NavigationKind | null {
    const [timing] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
    return navigation?.activation?.navigationType ?? KINDS_BY_TIMING_TYPE[timing?.type ?? ''] ?? null;
}

export function observeHistory(): void {
    // A document with an opaque origin has no entries and receives no Navigation API events.
    if (navigation?.currentEntry) {
        observeNavigationApi(navigation);
    } else {
        observeHistoryApi();
    }
}

function reportChange(kind: NavigationKind | null, url: string, previousUrl: string): void {
    if (kind === 'push' || kind === 'traverse' || (kind === 'replace' && url !== previousUrl)) {
        postPageMessage({ type: 'historyChange', kind, url: url.slice(0, MAX_ADDRESS_LENGTH) });
    }
}

function observeNavigationApi(navigationApi: Navigation): void {
    let reportedUrl = location.href;
    // This event precedes the commit, and therefore the engine's own report of the URL.
    navigationApi.addEventListener('navigate', ({ navigationType, destination }) => {
        if (destination.sameDocument) {
            reportedUrl = destination.url;
            reportChange(navigationType, reportedUrl, location.href);
        }
    });
    // A navigation that the page intercepts becomes a same-document one only after `navigate`.
    navigationApi.addEventListener('currententrychange', ({ navigationType }) => {
        if (location.href !== reportedUrl) {
            reportChange(navigationType, location.href, reportedUrl);
            reportedUrl = location.href;
        }
    });
}

function observeHistoryApi(): void {
    let previousUrl = location.href;
    let previousLength = history.length;
    let clickedUrl: string | undefined;

    function handleChange(kind: NavigationKind): void {
        reportChange(kind, location.href, previousUrl);
        previousUrl = location.href;
        previousLength = history.length;
        clickedUrl = undefined;
    }

    for (const kind of ['push', 'replace'] as const) {
        const methodName = `${kind}State` as const;
        // On iOS, react-native-webview has already put wrappers on `history` that bypass the prototype.
        const owner = Object.getOwnPropertyDescriptor(history, methodName) ? history : History.prototype;
        const method = owner[methodName];
        owner[methodName] = function (...parameters) {
            method.apply(this, parameters);
            handleChange(kind);
        };
    }
    addGlobalListener(window, 'click', event => {
        clickedUrl = event.composedPath().find(target => target instanceof HTMLAnchorElement)?.href;
    });
    // A fragment navigation fires `popstate` too. It keeps `history.length` if it replaces one forward entry.
    addGlobalListener(window, 'popstate', () => {
        if (clickedUrl === location.href) {
            handleChange(clickedUrl === previousUrl ? 'replace' : 'push');
        } else {
            handleChange(history.length === previousLength ? 'traverse' : 'push');
        }
    });
    // Other documents add entries while this one is in the back/forward cache.
    addGlobalListener(window, 'pageshow', () => (previousLength = history.length));
}
