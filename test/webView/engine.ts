/**
 * Simulates the native engine beneath react-native-webview's JavaScript, with the callback sequences of `Platform.OS`.
 * Each function first applies the source changes and view commands that the app has issued.
 */
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { PageCommand, PageConfig, PageMessage } from '../../src/types/pageScript';
import { assertKnownFields } from '../knownFields';
import type { LoadFailure } from './loadFailures';
import type { FakeIosWebView } from './FakeIosWebView';
import type { FakeWebView, NativeWebViewProps, ReportTiming } from './FakeWebView';
import { findMountedView, flushOperations, HOST_COMPONENT_NAME, setQueueHeld } from './nativeComponent';

/** The page views. A reader view has no `nativeID`. */
function findHostElements() {
    return screen.UNSAFE_root.findAll(({ type, props }) => (type as string) === HOST_COMPONENT_NAME && props.nativeID);
}

/** The web view that is not hidden from accessibility, or else the only one. */
export function getDefaultTabId(): string {
    const elements = findHostElements();
    const visibleElements = elements.filter(element => !isHiddenFromAccessibility(element));
    const [element, ...otherElements] = visibleElements.length > 0 ? visibleElements : elements;
    if (!element || otherElements.length > 0) {
        throw new Error(`Expected one web view, found ${visibleElements.length} visible of ${elements.length} mounted`);
    }
    return element.props.nativeID;
}

export function getView(tabId?: string): FakeWebView {
    flushOperations();
    const nativeId = tabId ?? getDefaultTabId();
    const view = findMountedView(nativeId);
    if (!view) {
        throw new Error(`No fake web view has tabId ${nativeId}`);
    }
    return view;
}

function updateView(applyUpdate: (view: FakeWebView) => void, tabId?: string): void {
    applyUpdate(getView(tabId));
    flushOperations();
}

/** Starts whatever the app has requested, and leaves it pending. */
export function flushWebViews(): void {
    flushOperations();
}

/** Holds view commands and source changes, as a paused Android activity does. No effect on iOS. */
export function setViewCommandsHeld(isHeld: boolean): void {
    flushOperations();
    setQueueHeld(isHeld && Platform.OS === 'android');
    flushOperations();
}

/** Displays the pending navigation's document, which continues to load. */
export function commitLoad(): void {
    updateView(view => view.commitNavigation());
}

/** Commits the pending navigation, unless `commitLoad` already did, and finishes loading its document. */
export function completeLoad({ title = '', tabId, ...unknownOptions }: { title?: string; tabId?: string } = {}): void {
    assertKnownFields('the load options', unknownOptions);
    updateView(view => {
        if (view.pendingNavigation || !view.isDocumentLoading) {
            view.commitNavigation();
        }
        view.finishDocument(title);
    }, tabId);
}

export function failLoad(failure: LoadFailure): void {
    updateView(view => view.failNavigation(failure));
}

/** Answers the pending navigation with a server redirect, which stays pending if the app allows it. */
export function redirectLoad(url: string): void {
    updateView(view => view.redirectNavigation(url));
}

/** Answers the pending navigation with an attachment. */
export function downloadResponse(): void {
    updateView(view => view.downloadResponse());
}

export function setLoadProgress(progress: number): void {
    emitNativeEvent('onLoadingProgress', { progress });
}

/** Starts a navigation, which stays pending if the app allows it. */
export function tapLink(url: string): void {
    updateView(view => view.startNavigation({ url, type: 'click' }));
}

/** Follows a link up to its commit while the app is slow to decide. Android then ignores a refusal. */
export function tapLinkWithLateDecision(url: string): void {
    updateView(view => view.startNavigation({ url, type: 'click', isDecisionLate: true }));
    if (getPendingUrl() === url) {
        commitLoad();
    }
}

/** Starts a POST navigation. */
export function submitForm(url: string): void {
    updateView(view => view.startNavigation({ url, type: 'formsubmit' }));
}

export function tapHashLink(url: string): void {
    updateView(view => view.changeDocumentUrl(url, 'hashLink'));
}

export function pushState(url: string): void {
    updateView(view => view.changeDocumentUrl(url, 'pushState'));
}

export function replaceState(url: string): void {
    updateView(view => view.changeDocumentUrl(url, 'replaceState'));
}

/** Starts a `location.replace`. */
export function replaceLocation(url: string): void {
    updateView(view => view.replaceLocation(url));
}

/** Starts a traversal that the app did not ask for: `history.go(offset)`, or a swipe on iOS. */
export function traverseInPage(offset: number): void {
    updateView(view => view.traverseHistory(offset));
}

export function setReportTiming(reportTiming: ReportTiming): void {
    getView().reportTiming = reportTiming;
}

/** 'backforward' means that the engine uses its own list, and so restores scroll position and form text. */
export function getPendingNavigationType(): string | undefined {
    return getView().pendingNavigation?.type;
}

/** iOS only. Returns whether the iframe was allowed to load `url`. */
export function navigateIframe(url: string): boolean {
    return (getView() as FakeIosWebView).navigateIframe(url);
}

export function openWindow(url: string): void {
    emitNativeEvent('onOpenWindow', { targetUrl: url });
}

/** The sender is the main frame unless `senderUrl` is given. */
export function postPageMessage(
    message: PageMessage,
    { senderUrl, ...unknownOptions }: { senderUrl?: string } = {},
): void {
    assertKnownFields('the message options', unknownOptions);
    updateView(view => view.emitMessage(JSON.stringify(message), senderUrl ?? view.currentEntry.url));
}

export function longPressLink(url: string, text = ''): void {
    emitNativeEvent('onTouchStart', {});
    postPageMessage({ type: 'linkLongPress', url, text });
}

export function crashRenderer(): void {
    updateView(view => view.emitCrash());
}

/** Emits a single event of the native component. `payload` overrides the fields of the view's current state. */
export function emitNativeEvent(name: string, payload: object): void {
    updateView(view => view.emitEvent(name, payload));
}

export function getMountedTabIds(): string[] {
    return findHostElements().map(element => element.props.nativeID);
}

/** The URL of the current history entry, or an empty string before the first commit. */
export function getCurrentUrl(): string {
    return getView().currentEntry.url;
}

export function getPendingUrl(): string | null {
    return getView().pendingNavigation?.url ?? null;
}

/** The number of cross-document navigations started. Refused ones and redirects are excluded. */
export function getLoadCount(): number {
    return getView().loadCount;
}

/** The commands that reached a page script in this web view, over all of its documents. */
export function getReceivedCommands({ tabId, ...unknownOptions }: { tabId?: string } = {}): PageCommand[] {
    assertKnownFields('the command options', unknownOptions);
    return [...getView(tabId).receivedCommands];
}

/** The config in effect in the current document, or null if that has no page script. */
export function getPageConfig(): PageConfig | null {
    return getView().pageConfig;
}

export function getNativeProps(): NativeWebViewProps {
    return getView().props;
}
