import { act } from '@testing-library/react-native';
import { range } from 'd3-array';
import { renderApp } from '../../test/renderApp';
import {
    getAddressBar,
    getControl,
    getHeading,
    loadPage,
    pressButtons,
    renderAppWithPage,
    submitAddress,
} from '../../test/userActions';
import {
    completeLoad,
    failLoad,
    getCurrentUrl,
    getPendingNavigationType,
    getPendingUrl,
    pushState,
    replaceLocation,
    replaceState,
    setReportTiming,
    tapLink,
    traverseInPage,
} from '../../test/webView/engine';

function getHistory({ services }) {
    const { entries, index } = services.tabs.getActiveTab().history;
    return { urls: entries.map(({ url }) => url), index };
}

const listVisitedUrls = ({ services }) => services.visitedPages.store.getValue().map(({ url }) => url);

function followLink(url) {
    tapLink(url);
    completeLoad();
}

async function pressAndLoad(buttonName) {
    await pressButtons(buttonName);
    completeLoad();
}

/** example.com, then example.org. */
async function renderTwoPages(reportTiming = 'early') {
    const app = await renderAppWithPage();
    setReportTiming(reportTiming);
    followLink('https://example.org/');
    return app;
}

describe.each(['early', 'late'])('with %s reports from the page script', reportTiming => {
    it('adds an entry for pushState and updates it on replaceState', async () => {
        const app = await renderTwoPages(reportTiming);
        pushState('https://example.org/a');

        replaceState('https://example.org/b');

        expect(getHistory(app).urls).toEqual(['https://example.com/', 'https://example.org/', 'https://example.org/b']);
    });

    it('records one visited page for any number of replaceState calls', async () => {
        const app = await renderTwoPages(reportTiming);

        replaceStateRepeatedly(500);

        expect(listVisitedUrls(app)).toEqual(['https://example.org/map/499', 'https://example.com/']);
    });

    it('updates the entry on location.replace', async () => {
        const app = await renderTwoPages(reportTiming);

        replaceLocation('https://docs.example/');
        completeLoad();

        expect(getHistory(app).urls).toEqual(['https://example.com/', 'https://docs.example/']);
    });
});

describe.each(['early', 'late', 'never'])('a swipe or history.back() that is reported %s', reportTiming => {
    it('moves to the previous document’s entry', async () => {
        const app = await renderTwoPages(reportTiming);

        traverseInPage(-1);
        completeLoad();

        expect(getHistory(app)).toEqual({ urls: ['https://example.com/', 'https://example.org/'], index: 0 });
    });

    it('moves within a single-page app', async () => {
        const app = await renderTwoPages(reportTiming);
        pushState('https://example.org/a');

        traverseInPage(-1);

        expect(getHistory(app)).toMatchObject({ urls: { length: 3 }, index: 1 });
    });
});

function replaceStateRepeatedly(callCount) {
    act(() => range(callCount).forEach(index => replaceState(`https://example.org/map/${index}`)));
}

describe('Back and Forward', () => {
    it('use the engine’s own list while it has the entry', async () => {
        await renderTwoPages();

        await pressButtons('Back');

        expect(getPendingNavigationType()).toBe('backforward');
    });

    it('go back two pages on two quick presses', async () => {
        const app = await renderTwoPages();

        await pressButtons('Back', 'Back');

        expect(getHistory(app).index).toBe(-1);
    });

    it('reach every page again after the start page', async () => {
        await renderTwoPages();
        followLink('https://docs.example/');
        await pressAndLoad('Back');
        await pressAndLoad('Back');
        await pressButtons('Back');

        await pressAndLoad('Forward');
        await pressAndLoad('Forward');
        await pressAndLoad('Forward');

        expect(getCurrentUrl()).toBe('https://docs.example/');
    });

    it('undo a pushState that kept the URL before leaving the first page', async () => {
        await renderAppWithPage();
        pushState('https://example.com/');

        await pressButtons('Back');

        expect(getCurrentUrl()).toBe('https://example.com/');
    });
});

describe('an error page in the history', () => {
    async function returnToErrorPage() {
        await renderApp();
        submitAddress('nosuch.test');
        failLoad('dns');
        loadPage('example.com');
        await pressButtons('Back');
        failLoad('dns');
    }

    it('is shown again on Back', async () => {
        await returnToErrorPage();

        expect(getAddressBar()).toHaveTextContent('nosuch.test');
        expect(getControl('Retry')).toBeOnTheScreen();
    });

    it('leads back to the start page', async () => {
        await returnToErrorPage();

        await pressButtons('Back');

        expect(getHeading('Awhile')).toBeOnTheScreen();
    });

    it('leads forward to the next page', async () => {
        await returnToErrorPage();

        await pressAndLoad('Forward');

        expect(getAddressBar()).toHaveTextContent('example.com');
    });

    it('becomes the page’s entry when Retry succeeds', async () => {
        const app = await renderAppWithPage();
        tapLink('https://example.org/');
        failLoad('dns');

        await pressAndLoad('Retry');

        expect(getHistory(app)).toEqual({ urls: ['https://example.com/', 'https://example.org/'], index: 1 });
    });
});

describe('a document without an http(s) URL', () => {
    it('is shown and counted under its own site when Back returns to a blob: page', async () => {
        const app = await renderAppWithPage();
        followLink('blob:https://example.com/4f2a');
        followLink('https://example.org/');

        await pressAndLoad('Back');

        expect(getAddressBar()).toHaveTextContent('example.com');
        expect(app.services.runtime.getState().counting.activity.visibleUrl).toBe('https://example.com/');
    });

    it('shows no host for about:blank', async () => {
        await renderAppWithPage();

        followLink('about:blank');

        expect(getAddressBar()).toHaveTextContent('Search or enter address');
    });

    it('returns from about:blank on Back', async () => {
        await renderAppWithPage();
        followLink('about:blank');

        await pressAndLoad('Back');

        expect(getAddressBar()).toHaveTextContent('example.com');
    });
});

it('keeps earlier visits when a page without the page script calls replaceState 500 times', async () => {
    const app = await renderTwoPages('never');

    replaceStateRepeatedly(500);

    expect(listVisitedUrls(app)).toContain('https://example.com/');
});

it('reloads the typed address after Stop during a first load', async () => {
    await renderApp();
    submitAddress('example.com/slow');

    await pressButtons('Stop', 'Reload');

    expect(getPendingUrl()).toBe('https://example.com/slow');
});
