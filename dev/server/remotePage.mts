import { devices, type Disposable, type Page } from 'playwright-core';
import type { PageAction, PageOutput } from '../protocol.mts';
import { getFirstEntryIndex, reportPageEvents } from './pageEvents.mts';
import { interceptRequests } from './requestInterceptor.mts';
import { createScreencast } from './screencast.mts';
import { createTaskQueue, logUnexpectedError } from './taskQueue.mts';
import { createTouchInput } from './touchInput.mts';

// These actions take several CDP calls, so they are queued to stay in order. No other action may wait for them:
// Chromium suspends calls to the renderer during a navigation, which itself waits for `resolveNavigation`.
const QUEUED_ACTIONS: PageAction['type'][] = ['setPageScript', 'show', 'hide', 'pressKey', 'typeText'];

export interface RemotePage {
    dispatchAction(action: PageAction): void;
    closePage(): Promise<void>;
}

interface RemotePageOptions {
    initialScript: string;
    isOnline(): boolean;
    sendOutput(output: PageOutput): void;
}

export async function createRemotePage(page: Page, options: RemotePageOptions): Promise<RemotePage> {
    const { initialScript, isOnline, sendOutput } = options;
    const cdp = await page.context().newCDPSession(page);
    const mainFrameId = (await cdp.send('Page.getFrameTree')).frameTree.frame.id;
    await reportPageEvents({ page, cdp, mainFrameId, sendOutput });
    const resolveNavigation = await interceptRequests({ cdp, mainFrameId, isOnline, sendOutput });
    const screencast = createScreencast(cdp, sendOutput);
    const dispatchTouch = createTouchInput(cdp, screencast);
    const enqueueTask = createTaskQueue();
    let pageScript: Disposable | undefined;

    async function traverseHistory(offset: number) {
        const { entries, currentIndex } = await cdp.send('Page.getNavigationHistory');
        const entry = entries[currentIndex + offset];
        if (entry && currentIndex + offset >= getFirstEntryIndex(entries)) {
            await cdp.send('Page.navigateToHistoryEntry', { entryId: entry.id });
        }
    }

    async function setPageScript(script: string) {
        const previousScript = pageScript;
        pageScript = await page.addInitScript(script);
        await previousScript?.dispose();
    }

    function runAction(action: PageAction): Promise<unknown> {
        switch (action.type) {
            case 'navigate':
                return cdp.send('Page.navigate', { url: action.url });
            case 'traverseHistory':
                return traverseHistory(action.offset);
            case 'reload':
                return cdp.send('Page.reload');
            case 'stop':
                return cdp.send('Page.stopLoading');
            case 'resolveNavigation':
                return resolveNavigation(action.requestId, action.isAllowed);
            case 'setPageScript':
                return setPageScript(action.script);
            case 'runScript':
                return cdp.send('Runtime.evaluate', { expression: action.script });
            case 'setDesktopSite': {
                const { userAgent } = devices[action.isDesktopSite ? 'Desktop Chrome' : 'Pixel 7'];
                return cdp.send('Emulation.setUserAgentOverride', { userAgent });
            }
            case 'show':
                return screencast.startStream(action.width, action.height);
            case 'hide':
                return screencast.stopStream();
            case 'touch':
                return dispatchTouch(action);
            case 'wheel':
                return cdp.send('Input.dispatchMouseEvent', {
                    ...screencast.convertToPagePoint(action),
                    type: 'mouseWheel',
                    deltaX: action.deltaX,
                    deltaY: action.deltaY,
                });
            case 'pressKey':
                return page.keyboard.press(action.key);
            case 'typeText':
                return page.keyboard.type(action.text);
        }
    }

    function dispatchAction(action: PageAction) {
        if (QUEUED_ACTIONS.includes(action.type)) {
            enqueueTask(() => runAction(action));
            return;
        }
        const completion = runAction(action).catch(logUnexpectedError);
        if (action.type === 'touch') {
            // Keys must wait until the tap has moved the focus.
            enqueueTask(() => completion);
        }
    }

    await setPageScript(initialScript);
    return { dispatchAction, closePage: () => page.close() };
}
