import { parseHttpUrl } from '../../src/utils/url';
import { ANDROID_ERRORS, type LoadFailure } from './loadFailures';
import { FakeWebView, type Navigation, type SameDocumentChange } from './FakeWebView';

export class FakeAndroidWebView extends FakeWebView {
    protected requestNavigation({ url, type, isDecisionLate }: Navigation, isRedirect: boolean): boolean {
        if (type !== 'click' && !isRedirect) {
            return true;
        }
        return this.requestDecision({ url }) || isDecisionLate === true;
    }

    protected emitAbort(url: string): void {
        this.emitEvent('onLoadingFinish', { url });
    }

    protected emitCommit(): void {
        this.emitEvent('onLoadingStart', { title: this.currentEntry.url });
    }

    protected emitFailure(navigation: Navigation, failure: LoadFailure): void {
        const { url, type } = navigation;
        const error = { url, ...ANDROID_ERRORS[failure] };
        if (failure === 'certificate' && type === 'click') {
            this.emitEvent('onLoadingSubResourceError', { ...error, loading: true });
            this.emitEvent('onLoadingFinish', { url, loading: true });
            return;
        }
        this.emitEvent('onLoadingFinish', { url });
        this.emitEvent('onLoadingError', error);
        if (failure !== 'certificate') {
            this.commitDocument(navigation, 'Webpage not available');
            this.emitEvent('onLoadingStart');
        }
    }

    protected emitSameDocumentChange(_change: SameDocumentChange, previousUrl: string): void {
        this.emitEvent('onLoadingStart');
        if (this.currentEntry.url.split('#')[0] === previousUrl.split('#')[0]) {
            this.emitEvent('onLoadingFinish');
        }
    }

    protected emitDownload(url: string): void {
        this.emitAbort(url);
    }

    emitMessage(data: string, senderUrl: string): void {
        this.emitEvent('onMessage', { data, url: parseHttpUrl(senderUrl)?.origin ?? 'null' });
    }

    emitCrash(): void {
        this.emitEvent('onRenderProcessGone', { didCrash: false });
    }
}
