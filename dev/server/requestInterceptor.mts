import type { CDPSession } from 'playwright-core';
import type { PageOutput } from '../protocol.mts';
import { FIXTURE_URL_PATTERNS, getFixtureResponse } from './fixtureResponse.mts';
import { logUnexpectedError } from './taskQueue.mts';

interface InterceptorOptions {
    cdp: CDPSession;
    mainFrameId: string;
    isOnline(): boolean;
    sendOutput(output: PageOutput): void;
}

type ResolveNavigation = (requestId: string, isAllowed: boolean) => Promise<unknown>;

/**
 * Serves the fixture sites and pauses each main-frame navigation until the returned function resolves it.
 * Uses CDP because Playwright's `page.route` does not see redirect targets.
 */
export async function interceptRequests(options: InterceptorOptions): Promise<ResolveNavigation> {
    const { cdp, mainFrameId, isOnline, sendOutput } = options;
    const pausedUrls = new Map<string, string>();

    async function answerRequest(requestId: string, url: string) {
        if (!isOnline()) {
            return cdp.send('Fetch.failRequest', { requestId, errorReason: 'InternetDisconnected' });
        }
        const response = await getFixtureResponse(new URL(url));
        if (!response) {
            return cdp.send('Fetch.continueRequest', { requestId });
        }
        return cdp.send('Fetch.fulfillRequest', {
            requestId,
            responseCode: response.status,
            responseHeaders: Object.entries(response.headers).map(([name, value]) => ({ name, value })),
            body: response.body?.toString('base64') ?? '',
        });
    }

    cdp.on('Fetch.requestPaused', ({ requestId, request, frameId, resourceType }) => {
        const url = request.url + (request.urlFragment ?? '');
        if (resourceType === 'Document' && frameId === mainFrameId) {
            pausedUrls.set(requestId, url);
            sendOutput({ type: 'navigationRequest', url, requestId });
        } else {
            answerRequest(requestId, url).catch(logUnexpectedError);
        }
    });
    await cdp.send('Fetch.enable', {
        patterns: [{ resourceType: 'Document' }, ...FIXTURE_URL_PATTERNS.map(urlPattern => ({ urlPattern }))],
    });

    return (requestId, isAllowed) => {
        const url = pausedUrls.get(requestId);
        pausedUrls.delete(requestId);
        if (!url || !isAllowed) {
            return cdp.send('Fetch.failRequest', { requestId, errorReason: 'Aborted' });
        }
        return answerRequest(requestId, url);
    };
}
