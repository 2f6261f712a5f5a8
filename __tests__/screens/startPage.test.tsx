import { act, screen } from '@testing-library/react-native';
import { createFakeStore } from '../../dev/fakeStore';
import { flushUpdates, renderApp } from '../../test/renderApp';
import {
    getControl,
    getHeading,
    loadPage,
    pressButtons,
    pressControl,
    queryControl,
    submitAddress,
} from '../../test/userActions';

const MINUTE_MS = 60_000;
const DISTRACTING = { distractingDomains: ['reddit.com'] };
const STRICT = { ...DISTRACTING, settings: { isStrictModeEnabled: true } };

describe('Focus now', () => {
    async function startFocus(options = DISTRACTING) {
        const app = await renderApp(options);
        await pressButtons('Focus now', 'Start');
        return app;
    }

    it.each(['25 min', '50 min', '2 h'])('starts for %s', async optionName => {
        await renderApp(DISTRACTING);
        await pressButtons('Focus now');
        await pressControl(optionName, 'radio');

        await pressButtons('Start');

        expect(getControl(`Focus now, ${optionName} left`)).toBeOnTheScreen();
    });

    it('blocks a distracting site', async () => {
        const app = await startFocus();

        submitAddress('reddit.com');

        expect(app.services.runtime.getState().restriction).toMatchObject({ reason: 'manualBlock' });
    });

    it.each([
        [0, 'Focus now, 25 min left'],
        [10, 'Focus now, 15 min left'],
        [25, 'Focus now, Close distracting sites for a while'],
    ])('reads after %i min "%s"', async (elapsedMinutes, expectedName) => {
        const app = await startFocus();

        app.advanceClock(elapsedMinutes * MINUTE_MS);
        await flushUpdates();

        expect(getControl(expectedName)).toBeOnTheScreen();
    });

    it('ends on "End focus"', async () => {
        await startFocus();

        await pressButtons('Focus now', 'End focus');

        expect(getControl('Focus now, Close distracting sites for a while')).toBeOnTheScreen();
    });

    it('closes its dialog when the time is up', async () => {
        const app = await startFocus();
        await pressButtons('Focus now');

        app.advanceClock(25 * 60_000);
        await flushUpdates();

        expect(screen.queryByRole('heading', { name: 'Focus now' })).toBeNull();
    });

    it('says before it starts that strict mode prevents an early end', async () => {
        await renderApp(STRICT);

        await pressButtons('Focus now');

        expect(screen.getByText('Strict mode won’t let it end early.')).toBeOnTheScreen();
    });

    it('has no "End focus" in strict mode', async () => {
        await startFocus(STRICT);

        await pressButtons('Focus now');

        expect(screen.getByText(/^25 min left\..*Strict mode won’t let it end early\.$/)).toBeOnTheScreen();
        expect(queryControl('End focus')).not.toBeOnTheScreen();
    });

    it('leads to the distracting domains when there are none', async () => {
        await renderApp();

        await pressButtons('Focus now', 'Choose sites');

        expect(getHeading('Distracting domains')).toBeOnTheScreen();
    });
});

describe('a break', () => {
    async function startBreak() {
        const app = await renderApp(DISTRACTING);
        act(() => app.services.rules.startBreak());
        await flushUpdates();
    }

    it('shows its time left', async () => {
        await startBreak();

        expect(getControl('On a break, 5 min left')).toBeOnTheScreen();
    });

    it('ends on "End break"', async () => {
        await startBreak();

        await pressButtons('On a break', 'End break');

        expect(queryControl('On a break')).not.toBeOnTheScreen();
    });
});

describe('the offer of scroll stops', () => {
    it.each([
        ['Add stops', 'Feeds, Stop every 20 screens'],
        ['No thanks', 'Feeds, Off'],
    ])('leads from "%s" to "%s"', async (buttonName, expectedName) => {
        await renderApp(DISTRACTING);

        await pressButtons(buttonName, 'Settings');

        expect(getControl(expectedName)).toBeOnTheScreen();
    });

    it('stays declined after a restart', async () => {
        const app = await renderApp(DISTRACTING);
        await pressButtons('No thanks');

        await app.restartApp();

        expect(queryControl('Add stops')).not.toBeOnTheScreen();
    });

    it.each([
        ['without distracting sites', {}],
        ['with scroll stops on', { ...DISTRACTING, settings: { scrollThresholdScreenCount: 40 } }],
    ])('is absent %s', async (_description, options) => {
        await renderApp(options);

        expect(queryControl('Add stops')).not.toBeOnTheScreen();
    });

    it('is absent after scroll stops were switched off in Feeds', async () => {
        await renderApp({ ...DISTRACTING, settings: { scrollThresholdScreenCount: 40 } });
        await pressButtons('Settings', 'Feeds');

        await pressControl('Scroll stops', 'switch');
        await pressButtons('Back', 'Back');

        expect(queryControl('Add stops')).not.toBeOnTheScreen();
    });
});

describe('Left today', () => {
    const LIMITS = {
        ...DISTRACTING,
        aggregateLimit: { enabled: true, dailyMinutes: 45 },
        domainLimits: [
            { domain: 'reddit.com', dailyMinutes: 30 },
            { domain: 'youtube.com', pathPrefix: '/shorts', dailyMinutes: 10 },
        ],
    };

    it.each(['All distracting sites, 45 min left', 'YouTube Shorts, 10 min left'])('shows "%s"', async expectedName => {
        await renderApp(LIMITS);

        expect(getControl(expectedName)).toBeOnTheScreen();
    });

    it('shows a site as closed once the aggregate quota is exhausted', async () => {
        const app = await renderApp({ ...LIMITS, aggregateLimit: { enabled: true, dailyMinutes: 1 } });
        loadPage('reddit.com');
        app.advanceClock(MINUTE_MS);

        await pressButtons('Go back');

        expect(getControl('reddit.com, Closed now')).toBeOnTheScreen();
    });

    it.each(['All distracting sites, Closed now', 'reddit.com, Closed now', 'YouTube Shorts, 10 min left'])(
        'shows "%s" during focus',
        async expectedName => {
            await renderApp(LIMITS);

            await pressButtons('Focus now', 'Start');

            expect(getControl(expectedName)).toBeOnTheScreen();
        },
    );

    it('shows a limited site that is not distracting as closed at bedtime', async () => {
        await renderApp({ ...LIMITS, time: '2027-03-10T23:12Z', nightlyBlockSchedule: { enabled: true } });

        expect(getControl('YouTube Shorts, Closed now')).toBeOnTheScreen();
    });

    it.each([
        [/^totals:/, 'Couldn’t read today’s time'],
        [/^totals:/, 'Couldn’t read the time left'],
        [/^domainLimits$/, 'Couldn’t read your limits'],
        [/^bookmarks$/, 'Couldn’t read your bookmarks'],
    ])('says when reading %s fails: "%s"', async (keyPattern, expectedText) => {
        const app = await renderApp(LIMITS);
        const store = createFakeStore(app.device.store.entries);
        store.setFailingReads(keyPattern);

        await app.restartApp({ store });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
});
