import { act } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { createArticleScript } from '../../src/device/webView/pageScript';
import type { PageCommand, PageConfig, PageMessage } from '../../src/types/pageScript';
import type { LoadFailure } from './loadFailures';

export interface NativeWebViewProps {
    nativeID: string;
    newSource: { uri?: string; html?: string; baseUrl: string };
    injectedJavaScriptBeforeContentLoaded: string;
    [name: string]: unknown;
}

export interface Navigation {
    url: string;
    type: 'other' | 'click' | 'formsubmit' | 'reload' | 'backforward';
    /** The history entry to load again. Absent for a navigation that appends an entry. */
    historyIndex?: number;
    /** The decision misses the 250 ms deadline, after which Android allows the navigation. */
    isDecisionLate?: boolean;
}

export type SameDocumentChange = 'pushState' | 'replaceState' | 'hashLink' | 'history';

/** When the page script's report of a navigation arrives, relative to the engine's own event. */
export type ReportTiming = 'early' | 'late' | 'never';

const CHANGE_KINDS = { pushState: 'push', replaceState: 'replace', hashLink: 'push', history: 'traverse' } as const;

interface HistoryEntry {
    url: string;
    title: string;
    documentId: number;
}

const INITIAL_ENTRY: HistoryEntry = { url: '', title: '', documentId: 0 };

/** Both injected scripts end with a call whose only argument is a JSON object. */
function parseScriptArgument<Argument>(script: string): Argument {
    const lastCall = script.slice(script.lastIndexOf('({"') + 1);
    return JSON.parse(lastCall.replace(/\);(\}\)\(\);)? true;$/, ''));
}

function getNavigationKind({ type, historyIndex }: Navigation) {
    if (type === 'reload' || type === 'backforward') {
        return type === 'reload' ? 'reload' : 'traverse';
    }
    return historyIndex === undefined ? 'push' : 'replace';
}

/** The history and loading state of a native web view. A subclass emits one platform's callback sequences. */
export abstract class FakeWebView {
    props: NativeWebViewProps;
    loadCount = 0;
    articleRequestCount = 0;
    readonly receivedCommands: PageCommand[] = [];
    /** Null while the current document has no page script. */
    pageConfig: PageConfig | null = null;
    pendingNavigation: Navigation | null = null;
    isDocumentLoading = false;
    reportTiming: ReportTiming = 'never';
    private history: HistoryEntry[] = [];
    private historyIndex = -1;
    private serializedSource = '';

    constructor(props: NativeWebViewProps) {
        this.props = props;
    }

    /** Returns whether the navigation may proceed. */
    protected abstract requestNavigation(navigation: Navigation, isRedirect: boolean): boolean;
    protected abstract emitAbort(url: string): void;
    protected abstract emitCommit(): void;
    protected abstract emitFailure(navigation: Navigation, failure: LoadFailure): void;
    protected abstract emitSameDocumentChange(change: SameDocumentChange, previousUrl: string): void;
    protected abstract emitDownload(url: string): void;
    abstract emitMessage(data: string, senderUrl: string): void;
    abstract emitCrash(): void;

    get currentEntry(): HistoryEntry {
        return this.history[this.historyIndex] ?? INITIAL_ENTRY;
    }

    emitEvent(name: string, payload: object = {}): void {
        const nativeEvent = {
            url: this.currentEntry.url,
            title: this.currentEntry.title,
            loading: this.pendingNavigation !== null || this.isDocumentLoading,
            canGoBack: this.historyIndex > 0,
            canGoForward: this.historyIndex < this.history.length - 1,
            ...payload,
        };
        const handleEvent = this.props[name] as ((event: object) => void) | undefined;
        act(() => handleEvent?.({ nativeEvent, persist: () => {}, isDefaultPrevented: () => false }));
    }

    /** Emits onShouldStartLoadWithRequest and returns the decision that reached the native module. */
    protected requestDecision(payload: object): boolean {
        const receiveDecision = jest.mocked(NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier);
        receiveDecision.mockClear();
        this.emitEvent('onShouldStartLoadWithRequest', { ...payload, lockIdentifier: 1 });
        return receiveDecision.mock.lastCall[0];
    }

    setSource(source: NativeWebViewProps['newSource']): void {
        const serializedSource = JSON.stringify(source);
        const visibleUrl = this.pendingNavigation?.url ?? this.currentEntry.url;
        const shouldLoad = serializedSource !== this.serializedSource && source.uri !== visibleUrl;
        this.serializedSource = serializedSource;
        if (shouldLoad) {
            this.startNavigation({ url: source.uri ?? source.baseUrl, type: 'other' });
        }
    }

    reloadPage(): void {
        if (this.historyIndex >= 0) {
            this.startNavigation({ url: this.currentEntry.url, type: 'reload', historyIndex: this.historyIndex });
        } else if (!this.pendingNavigation) {
            this.startNavigation({ url: this.props.newSource.uri, type: 'other' });
        }
    }

    replaceLocation(url: string): void {
        this.startNavigation({ url, type: 'other', historyIndex: this.historyIndex });
    }

    traverseHistory(offset: number): void {
        const previousEntry = this.currentEntry;
        const historyIndex = this.historyIndex + offset;
        const entry = this.history[historyIndex];
        if (entry?.documentId === previousEntry.documentId) {
            this.historyIndex = historyIndex;
            this.reportSameDocumentChange('history', previousEntry.url);
        } else if (entry) {
            this.startNavigation({ url: entry.url, type: 'backforward', historyIndex });
        }
    }

    stopLoading(): void {
        this.isDocumentLoading = false;
        if (this.pendingNavigation) {
            this.emitAbort(this.takePendingNavigation().url);
        }
    }

    evaluateScript(script: string): void {
        if (script === createArticleScript()) {
            this.articleRequestCount += 1;
            return;
        }
        if (!this.pageConfig) {
            return;
        }
        const command = parseScriptArgument<PageCommand>(script);
        this.receivedCommands.push(command);
        if (command.type === 'configure') {
            this.pageConfig = command.config;
        }
    }

    startNavigation(navigation: Navigation): void {
        if (!this.requestNavigation(navigation, false)) {
            return;
        }
        const supersededNavigation = this.pendingNavigation;
        this.pendingNavigation = navigation;
        this.loadCount += 1;
        if (supersededNavigation) {
            this.emitAbort(supersededNavigation.url);
        }
        this.emitEvent('onLoadingProgress', { progress: 0.1 });
    }

    redirectNavigation(url: string): void {
        const navigation = { ...this.takePendingNavigation(), url };
        this.pendingNavigation = navigation;
        if (!this.requestNavigation(navigation, true)) {
            this.emitAbort(url);
            this.pendingNavigation = null;
        }
    }

    commitNavigation(): void {
        const navigation = this.takePendingNavigation();
        const navigationKind = this.reportTiming === 'never' ? null : getNavigationKind(navigation);
        this.commitDocument(navigation, '');
        this.isDocumentLoading = true;
        this.pageConfig = parseScriptArgument(this.props.injectedJavaScriptBeforeContentLoaded);
        this.emitCommit();
        this.emitMessage(JSON.stringify({ type: 'documentStart', navigationKind }), this.currentEntry.url);
    }

    finishDocument(title: string): void {
        this.currentEntry.title = title;
        this.isDocumentLoading = false;
        this.emitEvent('onLoadingFinish');
    }

    failNavigation(failure: LoadFailure): void {
        this.isDocumentLoading = false;
        this.emitFailure(this.takePendingNavigation(), failure);
    }

    downloadResponse(): void {
        this.emitDownload(this.takePendingNavigation().url);
    }

    changeDocumentUrl(url: string, change: Exclude<SameDocumentChange, 'history'>): void {
        const previousEntry = this.currentEntry;
        this.setEntry({ ...previousEntry, url }, change === 'replaceState' ? this.historyIndex : undefined);
        this.reportSameDocumentChange(change, previousEntry.url);
    }

    protected commitDocument({ url, historyIndex }: Navigation, title: string): void {
        this.setEntry({ url, title, documentId: this.loadCount }, historyIndex);
        this.pageConfig = null;
    }

    private reportSameDocumentChange(change: SameDocumentChange, previousUrl: string): void {
        const { url } = this.currentEntry;
        const data = JSON.stringify({ type: 'historyChange', kind: CHANGE_KINDS[change], url } satisfies PageMessage);
        if (this.reportTiming === 'early') {
            this.emitMessage(data, previousUrl);
        }
        this.emitSameDocumentChange(change, previousUrl);
        if (this.reportTiming === 'late') {
            this.emitMessage(data, url);
        }
    }

    private setEntry(entry: HistoryEntry, historyIndex: number | undefined): void {
        if (historyIndex === undefined) {
            this.history = this.history.slice(0, this.historyIndex + 1);
        }
        this.historyIndex = historyIndex ?? this.history.length;
        this.history[this.historyIndex] = entry;
    }

    private takePendingNavigation(): Navigation {
        const navigation = this.pendingNavigation;
        if (!navigation) {
            throw new Error(`Web view ${this.props.nativeID} has no pending navigation`);
        }
        this.pendingNavigation = null;
        return navigation;
    }
}
