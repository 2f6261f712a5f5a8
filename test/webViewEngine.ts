/**
 * Plays the native engine beneath react-native-webview's JavaScript, with the callback sequences of `Platform.OS`.
 * Each function first applies the source changes and view commands that the app has issued.
 */
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { PageCommand, PageConfig, PageMessage } from '../src/types/page';
import type { LoadFailure } from './webViewErrors';
import type { FakeWebView, NativeWebViewProps } from './webViewFake';
import { findMountedView, flushOperations, HOST_COMPONENT_NAME, setQueueHeld } from './webViewNative';

interface Target {
    /** By default, the web view that is not hidden from accessibility, or else the only one. */
    tabId?: string;
}

function findHostElements() {
    return screen.UNSAFE_root.findAll(element => (element.type as string) === HOST_COMPONENT_NAME);
}

function getDefaultTabId(): string {
    const elements = findHostElements();
    const visibleElements = elements.filter(element => !isHiddenFromAccessibility(element));
    const [element, ...otherElements] = visibleElements.length > 0 ? visibleElements : elements;
    if (!element || otherElements.length > 0) {
        throw new Error(`Expected one web view, found ${visibleElements.length} visible of ${elements.length} mounted`);
    }
    return element.props.nativeID;
}

function getView({ tabId }: Target): FakeWebView {
    flushOperations();
    const nativeId = tabId ?? getDefaultTabId();
    const view = findMountedView(nativeId);
    if (!view) {
        throw new Error(`No fake web view has tabId ${nativeId}`);
    }
    return view;
}

function updateView(target: Target, applyUpdate: (view: FakeWebView) => void): void {
    applyUpdate(getView(target));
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
export function commitLoad(target: Target = {}): void {
    updateView(target, view => view.commitNavigation());
}

/** Commits the pending navigation, unless `commitLoad` already did, and finishes loading its document. */
export function completeLoad({ title = '', ...target }: Target & { title?: string } = {}): void {
    updateView(target, view => {
        if (view.pendingNavigation || !view.isDocumentLoading) {
            view.commitNavigation();
        }
        view.finishDocument(title);
    });
}

export function failLoad(failure: LoadFailure, target: Target = {}): void {
    updateView(target, view => view.failNavigation(failure));
}

/** Answers the pending navigation with a server redirect, which stays pending if the app allows it. */
export function redirectLoad(url: string, target: Target = {}): void {
    updateView(target, view => view.redirectNavigation(url));
}

/** Answers the pending navigation with an attachment. */
export function downloadResponse(target: Target = {}): void {
    updateView(target, view => view.downloadResponse());
}

export function setLoadProgress(progress: number, target: Target = {}): void {
    emitNativeEvent('onLoadingProgress', { progress }, target);
}

/** Starts a navigation, which stays pending if the app allows it. */
export function tapLink(url: string, target: Target = {}): void {
    updateView(target, view => view.startNavigation({ url, type: 'click' }));
}

/** Follows a link up to its commit while the app is slow to decide. Android then ignores a refusal. */
export function tapLinkWithLateDecision(url: string, target: Target = {}): void {
    updateView(target, view => view.startNavigation({ url, type: 'click', isDecisionLate: true }));
    if (getPendingUrl(target) === url) {
        commitLoad(target);
    }
}

/** Starts a POST navigation. */
export function submitForm(url: string, target: Target = {}): void {
    updateView(target, view => view.startNavigation({ url, type: 'formsubmit' }));
}

export function tapHashLink(url: string, target: Target = {}): void {
    updateView(target, view => view.changeDocumentUrl(url, 'hashLink'));
}

export function pushState(url: string, target: Target = {}): void {
    updateView(target, view => view.changeDocumentUrl(url, 'pushState'));
}

export function replaceState(url: string, target: Target = {}): void {
    updateView(target, view => view.changeDocumentUrl(url, 'replaceState'));
}

/** Returns whether the iframe was allowed to load `url`. */
export function navigateIframe(url: string, target: Target = {}): boolean {
    return getView(target).navigateIframe(url);
}

export function openWindow(url: string, target: Target = {}): void {
    emitNativeEvent('onOpenWindow', { targetUrl: url }, target);
}

/** The sender is the main frame unless `senderUrl` is given. */
export function postPageMessage(
    message: PageMessage,
    { senderUrl, ...target }: Target & { senderUrl?: string } = {},
): void {
    updateView(target, view => view.emitMessage(JSON.stringify(message), senderUrl ?? view.currentEntry.url));
}

export function crashRenderer(target: Target = {}): void {
    updateView(target, view => view.emitCrash());
}

/** Emits a single event of the native component. `payload` overrides the fields of the view's current state. */
export function emitNativeEvent(name: string, payload: object, target: Target = {}): void {
    updateView(target, view => view.emitEvent(name, payload));
}

export function getMountedTabIds(): string[] {
    return findHostElements().map(element => element.props.nativeID);
}

/** The URL of the current history entry, or an empty string before the first commit. */
export function getCurrentUrl(target: Target = {}): string {
    return getView(target).currentEntry.url;
}

export function getPendingUrl(target: Target = {}): string | null {
    return getView(target).pendingNavigation?.url ?? null;
}

/** The number of cross-document navigations started. Refused ones and redirects are excluded. */
export function getLoadCount(target: Target = {}): number {
    return getView(target).loadCount;
}

/** The commands that reached a page script in this web view, over all of its documents. */
export function getReceivedCommands(target: Target = {}): PageCommand[] {
    return [...getView(target).receivedCommands];
}

/** The config in effect in the current document, or null if that has no page script. */
export function getPageConfig(target: Target = {}): PageConfig | null {
    return getView(target).pageConfig;
}

export function getNativeProps(target: Target = {}): NativeWebViewProps {
    return getView(target).props;
}
