import { IOS_ERROR_CODES, type LoadFailure } from './loadFailures';
import { FakeWebView, type Navigation, type SameDocumentChange } from './FakeWebView';

export class FakeIosWebView extends FakeWebView {
    protected requestNavigation({ url, type }: Navigation, isRedirect: boolean): boolean {
        const isPageInitiated = type === 'click' || type === 'formsubmit';
        const request = { url, navigationType: type, loading: isRedirect || !isPageInitiated };
        const isAllowed = this.requestDecision({ ...request, isTopFrame: true });
        if (isAllowed) {
            this.emitEvent('onLoadingStart', request);
        }
        return isAllowed;
    }

    protected emitAbort(): void {
        // The library suppresses NSURLErrorCancelled.
    }

    protected emitCommit(): void {
        // The library does not implement didCommitNavigation.
    }

    protected emitFailure(_navigation: Navigation, failure: LoadFailure): void {
        const error = { domain: 'NSURLErrorDomain', code: IOS_ERROR_CODES[failure], description: 'Localized text' };
        this.emitEvent('onLoadingError', error);
    }

    protected emitSameDocumentChange(change: SameDocumentChange): void {
        const navigationType = change === 'hashLink' || change === 'history' ? 'backforward' : 'other';
        // WKWebView.URL is the pending navigation's target, if there is one.
        const url = this.pendingNavigation?.url ?? this.currentEntry.url;
        this.emitEvent('onLoadingFinish', { url, navigationType });
    }

    protected emitDownload(url: string): void {
        this.emitEvent('onFileDownload', { downloadUrl: url });
    }

    emitMessage(data: string, senderUrl: string): void {
        this.emitEvent('onMessage', { data, url: senderUrl });
    }

    emitCrash(): void {
        this.emitEvent('onContentProcessDidTerminate');
    }

    navigateIframe(url: string): boolean {
        return this.requestDecision({ url, navigationType: 'other', isTopFrame: false });
    }

    changeDocumentUrl(url: string, change: Exclude<SameDocumentChange, 'history'>): void {
        if (change !== 'hashLink' || this.requestNavigation({ url, type: 'click' }, false)) {
            super.changeDocumentUrl(url, change);
        }
    }
}
