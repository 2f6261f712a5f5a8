import { screen } from '@testing-library/react-native';
import {
    getAddressBar,
    getControl,
    getHeading,
    loadPage,
    pressButtons,
    pressControl,
    queryControl,
    renderAppWithPage,
    submitAddress,
} from '../../test/userActions';
import { completeLoad, failLoad, getCurrentUrl, getPendingUrl, pushState } from '../../test/webView/engine';

const SHORTS_URL = 'https://m.youtube.com/shorts/abc';
const SHORTS_LIMIT = { domainLimits: [{ domain: 'youtube.com', pathPrefix: '/shorts', dailyMinutes: 1 }] };
const REDDIT_URL = 'https://reddit.com/';
const REDDIT_LIMIT = { domainLimits: [{ domain: 'reddit.com', dailyMinutes: 1 }], allowlist: ['reddit.com/r/rust'] };
const AGGREGATE_LIMIT = { aggregateLimit: { enabled: true, dailyMinutes: 1 }, distractingDomains: ['reddit.com'] };
const STRICT_REDDIT_LIMIT = { ...REDDIT_LIMIT, settings: { isStrictModeEnabled: true } };

async function exhaustQuota(initialUrl, options) {
    const app = await renderAppWithPage({ initialUrl, ...options });
    app.advanceClock(60_000);
    return app;
}

describe('an exhausted limit on youtube.com/shorts', () => {
    it('shows the name and address of the section', async () => {
        await exhaustQuota(SHORTS_URL, SHORTS_LIMIT);

        expect(getHeading('YouTube Shorts')).toBeOnTheScreen();
        expect(screen.getByText('youtube.com/shorts')).toBeOnTheScreen();
    });

    it('blocks a pushState from /watch', async () => {
        await exhaustQuota(SHORTS_URL, SHORTS_LIMIT);
        await pressButtons('Go back');
        loadPage('m.youtube.com/watch?v=abc');

        pushState(SHORTS_URL);

        expect(getHeading('YouTube Shorts')).toBeOnTheScreen();
    });

    it.each([
        'https://youtube.com/watch?v=abc',
        'https://youtube.com/shortstories',
        'https://youtube.com/results?q=/shorts',
    ])('allows %s', async url => {
        await exhaustQuota(SHORTS_URL, SHORTS_LIMIT);
        await pressButtons('Go back');

        submitAddress(url);

        expect(getPendingUrl()).toBe(url);
    });

    it('links to the rest of the site', async () => {
        await exhaustQuota(SHORTS_URL, SHORTS_LIMIT);

        await pressButtons('The rest of YouTube is open');
        completeLoad();

        expect(getCurrentUrl()).toBe('https://m.youtube.com/');
        expect(getAddressBar()).toBeOnTheScreen();
    });

    it('covers the page while the rest of the site loads', async () => {
        await exhaustQuota(SHORTS_URL, SHORTS_LIMIT);

        await pressButtons('The rest of YouTube is open');

        expect(getControl('The rest of YouTube is open')).toHaveAccessibilityValue({ text: 'Loading' });
    });

    it('shows an error page when the rest of the site fails to load', async () => {
        await exhaustQuota(SHORTS_URL, SHORTS_LIMIT);
        await pressButtons('The rest of YouTube is open');

        failLoad('offline');

        expect(getControl('Retry')).toBeOnTheScreen();
    });

    it('keeps the blocked page in the history, before the rest of the site', async () => {
        await exhaustQuota(SHORTS_URL, SHORTS_LIMIT);
        await pressButtons('The rest of YouTube is open');
        completeLoad();

        await pressButtons('Back');

        expect(getHeading('YouTube Shorts')).toBeOnTheScreen();
    });
});

describe('an exhausted limit on a section of X', () => {
    it.each([
        ['/home', 0],
        ['/explore', 1],
    ])('on %s has %i links to the root, which leads to /home', async (pathPrefix, expectedCount) => {
        await exhaustQuota(`https://x.com${pathPrefix}`, {
            domainLimits: [{ domain: 'x.com', pathPrefix, dailyMinutes: 1 }],
        });

        expect(screen.queryAllByText('The rest of X is open')).toHaveLength(expectedCount);
    });
});

describe('an exhausted limit on reddit.com, with reddit.com/r/rust always allowed', () => {
    it.each(['www-reddit-com.translate.goog/', 'google.com/amp/s/reddit.com/r/all'])(
        'blocks %s as reddit.com',
        async address => {
            await exhaustQuota(REDDIT_URL, REDDIT_LIMIT);
            await pressButtons('Go back');

            submitAddress(address);

            expect(getHeading('reddit.com')).toBeOnTheScreen();
        },
    );

    it('allows the section on a subdomain', async () => {
        await exhaustQuota(REDDIT_URL, REDDIT_LIMIT);
        await pressButtons('Go back');

        submitAddress('old.reddit.com/r/rust/comments/1');

        expect(getPendingUrl()).toBe('https://old.reddit.com/r/rust/comments/1');
    });

    it('links to the section', async () => {
        await exhaustQuota(REDDIT_URL, REDDIT_LIMIT);

        await pressButtons('reddit.com/r/rust, Always allowed');

        expect(getPendingUrl()).toBe('https://reddit.com/r/rust');
    });
});

describe('a shared limit of 30 min, after 14 min on each of two sites and 2 min on a third', () => {
    async function exhaustAggregateQuota() {
        const app = await renderAppWithPage({
            aggregateLimit: { enabled: true, dailyMinutes: 30 },
            distractingDomains: ['example.com', 'feed.example', 'video.example'],
            sessionLimit: { minutes: 60 },
        });
        app.advanceClock(840_000);
        loadPage('feed.example');
        app.advanceClock(840_000);
        loadPage('video.example');
        app.advanceClock(120_000);
    }

    it('shows the shared figures on the third site', async () => {
        await exhaustAggregateQuota();

        expect(getHeading('video.example')).toBeOnTheScreen();
        expect(screen.getByLabelText('Shared limit, 30 min')).toBeOnTheScreen();
        expect(screen.getByLabelText('Used today, 30 min')).toBeOnTheScreen();
    });

    it('blocks the first site too', async () => {
        await exhaustAggregateQuota();
        await pressButtons('Go back');

        submitAddress('example.com');

        expect(screen.getByText('All distracting sites share one limit')).toBeOnTheScreen();
    });
});

describe('"5 more minutes"', () => {
    it.each([
        ['a domain limit', REDDIT_LIMIT],
        ['the shared limit', AGGREGATE_LIMIT],
    ])('returns straight to the page for %s', async (_name, options) => {
        await exhaustQuota(REDDIT_URL, options);

        await pressButtons('5 more minutes');

        expect(getControl('Timer')).toHaveAccessibleName(/5 min left/);
    });

    it('is offered once a day', async () => {
        const app = await exhaustQuota(REDDIT_URL, REDDIT_LIMIT);
        await pressButtons('5 more minutes');

        app.advanceClock(300_000);

        expect(screen.getByLabelText('Today’s limit, 6 min')).toBeOnTheScreen();
        expect(queryControl('5 more minutes')).not.toBeOnTheScreen();
    });

    it.each([
        ['in strict mode', STRICT_REDDIT_LIMIT],
        ['while a second limit is exhausted', { ...REDDIT_LIMIT, ...AGGREGATE_LIMIT }],
    ])('is absent %s', async (_name, options) => {
        await exhaustQuota(REDDIT_URL, options);

        expect(getControl('Edit limit')).toBeOnTheScreen();
        expect(queryControl('5 more minutes')).not.toBeOnTheScreen();
    });
});

describe('"Edit limit"', () => {
    async function raiseLimit() {
        await pressButtons('Edit limit');
        await pressControl('30 min', 'radio');
        await pressButtons('Save');
    }

    it('preselects "Today only"', async () => {
        await exhaustQuota(REDDIT_URL, REDDIT_LIMIT);

        await pressButtons('Edit limit');

        expect(getControl('Today only', 'radio')).toBeChecked();
    });

    it('states the allowance that includes "5 more minutes"', async () => {
        const app = await exhaustQuota(REDDIT_URL, REDDIT_LIMIT);
        await pressButtons('5 more minutes');
        app.advanceClock(300_000);

        await pressButtons('Edit limit');

        expect(screen.getByText(/closes after 6 minutes today, then 1 minute a day/)).toBeOnTheScreen();
    });

    it('raises the shared limit and returns to the page', async () => {
        await exhaustQuota(REDDIT_URL, AGGREGATE_LIMIT);

        await raiseLimit();

        expect(getControl('Timer')).toHaveAccessibleName(/29 min left/);
    });

    it('returns to Blocked with the pending change in strict mode', async () => {
        await exhaustQuota(REDDIT_URL, STRICT_REDDIT_LIMIT);

        await raiseLimit();

        expect(screen.getByText('reddit.com · Changes to 30 min a day at midnight')).toBeOnTheScreen();
    });

    it('lets Blocked cancel the pending change', async () => {
        await exhaustQuota(REDDIT_URL, STRICT_REDDIT_LIMIT);
        await raiseLimit();

        await pressButtons('Cancel the change to reddit.com');

        expect(screen.queryByText(/Changes to/)).not.toBeOnTheScreen();
    });

    it('reports a failed save on Blocked', async () => {
        const app = await exhaustQuota(REDDIT_URL, STRICT_REDDIT_LIMIT);
        app.device.store.setWritesFailing(true);

        await raiseLimit();

        expect(getHeading('reddit.com')).toBeOnTheScreen();
        expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
    });
});
