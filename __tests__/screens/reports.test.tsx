import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { StyleSheet } from 'react-native';
import { createFakeStore } from '../../dev/fakeStore';
import { listDates } from '../../src/utils/dates';
import { createDomains, createTotal } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { createStoreWithDays } from '../../test/storage/usageStore';
import {
    getControl,
    getHeading,
    pressButtons,
    pressControl,
    queryControl,
    renderAppWithPage,
} from '../../test/userActions';
import { completeLoad } from '../../test/webView/engine';

const TODAY = '2027-03-10';
const MINUTES_BY_DATE = {
    [TODAY]: { 'feed.example': 30, 'docs.example': 14 },
    '2027-03-04': { 'feed.example': 12 },
    '2027-03-03': { 'feed.example': 112 },
    '2026-12-01': { 'video.example': 600 },
};

const SEVEN_TOTALS = createDomains(7).map((domain, index) => createTotal(domain, 600 - 60 * index));

/** Half of the time on feed.example is distraction, and all of the time on docs.example is focus. */
function createClassifiedTotal([domain, minutes]) {
    return createTotal(domain, minutes * 60, {
        focusSeconds: domain === 'docs.example' ? minutes * 60 : 0,
        distractionSeconds: domain === 'feed.example' ? minutes * 30 : 0,
    });
}

function createUsageStore(minutesByDate) {
    const createDay = date => ({ date, totals: Object.entries(minutesByDate[date]).map(createClassifiedTotal) });
    return createStoreWithDays(Object.keys(minutesByDate).map(createDay));
}

async function openHistory(options = {}) {
    const app = await renderApp({ store: createUsageStore(MINUTES_BY_DATE), ...options });
    await pressButtons('Dashboard', 'History');
    return app;
}

function getTopOffset(element) {
    return element ? (StyleSheet.flatten(element.props?.style)?.top ?? getTopOffset(element.parent)) : 0;
}

/** In display order, which differs from the element order once FlashList has recycled a row. */
function listDomainRowLabels() {
    return screen
        .getAllByLabelText(/^\w+\.example, /)
        .sort((first, second) => getTopOffset(first) - getTopOffset(second))
        .map(row => row.props.accessibilityLabel);
}

/** The chart is 338 wide, of which the plot takes 300. */
function tapChart(x) {
    fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 338 } } });
    const gesture = createGestureController('chartTap');
    act(() => {
        gesture.begin({ x });
        gesture.activate({ x });
        gesture.end({ x });
    });
}

async function openDashboard(totals, options = {}) {
    await renderApp({ store: createStoreWithDays([{ date: TODAY, totals }]), ...options });
    await pressButtons('Dashboard');
}

describe('Dashboard', () => {
    it('shows the total of all domains and lists the top five', async () => {
        const minutesByDomain = {
            'a.example': 1,
            'b.example': 2,
            'c.example': 3,
            'd.example': 4,
            'e.example': 5,
            'f.example': 60,
        };
        await renderApp({ store: createUsageStore({ [TODAY]: minutesByDomain }) });

        await pressButtons('Dashboard');

        expect(screen.getByText('1 h 15 min')).toBeOnTheScreen();
        expect(listDomainRowLabels()).toEqual([
            'f.example, 1 h',
            'e.example, 5 min',
            'd.example, 4 min',
            'c.example, 3 min',
            'b.example, 2 min',
        ]);
    });

    it('lists all of today’s sites on request', async () => {
        await openDashboard(SEVEN_TOTALS);

        await pressButtons('All 7 today');

        expect(listDomainRowLabels()).toHaveLength(7);
    });

    it.each([
        [
            'a section under its site',
            createTotal('m.youtube.com', 600, { pathPrefix: '/shorts' }),
            'youtube.com, 10 min, of which Shorts 10 min',
        ],
        ['an international domain in Unicode', createTotal('xn--bcher-kva.de', 60), 'bücher.de, 1 min'],
        ['the screens scrolled', createTotal('a.example', 60, { scrolledScreenCount: 125.6 }), 'Scrolled, 126 screens'],
        ['no scroll figure for format 1', createTotal('a.example', 60), 'Scrolled, —'],
        ['the exits of format 1', createTotal('', 0, { exitCount: 3 }), 'You left, 3 times'],
    ])('shows %s', async (_name, total, expectedLabel) => {
        await openDashboard([total]);

        expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    });

    it.each([/totals:2027-03-10/, /checkpoint/])('is not shown as empty when %s cannot be read', async keyPattern => {
        const store = createFakeStore([['formatVersion', '2']]);
        store.setFailingReads(keyPattern);

        await openDashboard([], { store });

        expect(getHeading('Couldn’t read some of your data')).toBeOnTheScreen();
        expect(screen.queryByText('Browse to start tracking.')).not.toBeOnTheScreen();
    });

    it('compares today with the usual total by this time of day', async () => {
        const app = await renderAppWithPage({ time: '2027-03-09T09:00:00Z' });
        app.advanceClock(240_000);
        await app.setForeground(false);
        const restartedApp = await app.restartApp({ time: '2027-03-10T10:00:00Z' });
        completeLoad();
        restartedApp.advanceClock(60_000);

        await pressButtons('Dashboard');

        expect(screen.getByLabelText('75% less than usual')).toBeOnTheScreen();
    });

    it('names the hour that was tapped', async () => {
        const app = await renderAppWithPage();
        app.advanceClock(60_000);
        await pressButtons('Dashboard');

        tapChart(130);

        expect(getHeading('10:00–11:00')).toBeOnTheScreen();
    });

    it('shows "—" as the focus ratio without time in work hours', async () => {
        await renderApp({ store: createUsageStore({ [TODAY]: { 'a.example': 5 } }), workHours: { enabled: true } });

        await pressButtons('Dashboard');

        expect(within(screen.getByLabelText('No focus ratio yet')).getByText('—')).toBeOnTheScreen();
        expect(screen.getByLabelText('Neutral, 5 min')).toBeOnTheScreen();
    });

    it.each([
        ['Set your work hours', 'Work hours'],
        ['feed.example', 'feed.example'],
    ])('leads from "%s" to the screen "%s"', async (buttonName, expectedHeading) => {
        await renderApp({ store: createUsageStore(MINUTES_BY_DATE) });

        await pressButtons('Dashboard', buttonName);

        expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedHeading);
    });
});

describe('History', () => {
    it.each([
        ['7 days', ['feed.example, 42 min, 75%', 'docs.example, 14 min, 25%']],
        ['30 days', ['feed.example, 2 h 34 min, 92%', 'docs.example, 14 min, 8%']],
        ['6 months', ['video.example, 10 h, 78%', 'feed.example, 2 h 34 min, 20%', 'docs.example, 14 min, 2%']],
    ])('ranks the domains of %s with their time and share', async (rangeName, expectedLabels) => {
        await openHistory();

        await pressControl(rangeName, 'radio');

        expect(listDomainRowLabels()).toEqual(expectedLabels);
    });

    it('summarizes the range by total, average, change and focus ratio', async () => {
        await openHistory();

        expect(screen.getByText('56 min')).toBeOnTheScreen();
        expect(screen.getByText('2 min a day')).toBeOnTheScreen();
        expect(screen.getByLabelText('87% less than prior 7 days')).toBeOnTheScreen();
        expect(screen.getByLabelText('Focus, 40%')).toBeOnTheScreen();
    });

    it('filters to distracting domains, with their time in work hours', async () => {
        await openHistory({ distractingDomains: ['feed.example'] });

        await pressButtons('Distracting only');

        expect(listDomainRowLabels()).toEqual(['feed.example, 42 min, 100%, 21 min in work hours']);
    });

    it('lists a site with distracted time that is no longer marked', async () => {
        await openHistory();

        await pressButtons('Distracting only');

        expect(listDomainRowLabels()).toEqual(['feed.example, 42 min, 100%, 21 min in work hours']);
    });

    it('names all six series in the legend', async () => {
        await openDashboard(SEVEN_TOTALS);

        await pressButtons('History');

        expect(
            within(screen.getByTestId('chartLegend')).getAllByText(/^site[0-4]\.example$|^Other · 2 sites$/),
        ).toHaveLength(6);
    });

    it('lets a filter without results be removed', async () => {
        await openHistory({ store: createUsageStore({ [TODAY]: { 'docs.example': 14 } }) });
        await pressButtons('Distracting only');

        await pressButtons('Show all');

        expect(getControl('docs.example')).toBeOnTheScreen();
    });

    it('keeps "Per day" when the range changes', async () => {
        await openHistory();
        await pressControl('Per day', 'radio');

        await pressControl('30 days', 'radio');

        expect(getControl('Per day', 'radio')).toBeChecked();
    });

    it.each([
        ['Cumulative', 150, 'In total by 7 Mar', '12 min'],
        ['Per day', 300, 'Wednesday, 10 March', '44 min'],
    ])('reads out the %s chart at x = %i as "%s", %s', async (modeName, x, expectedCaption, expectedValue) => {
        await openHistory();
        await pressControl(modeName, 'radio');

        tapChart(x);

        expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
        expect(screen.getByText(expectedValue)).toBeOnTheScreen();
    });

    it('follows a sideways drag with its readout', async () => {
        await openHistory();
        tapChart(0);
        const gesture = createGestureController('chartDrag');

        act(() => {
            gesture.begin({ x: 0 });
            gesture.activate({ x: 10 });
            gesture.update({ x: 150 });
        });

        expect(screen.getByText('In total by 7 Mar')).toBeOnTheScreen();
    });

    it('shows the total again after a second tap on the same day', async () => {
        await openHistory();
        tapChart(150);

        tapChart(150);

        expect(screen.getByText('56 min')).toBeOnTheScreen();
    });

    it('shows a loading state while earlier days are read', async () => {
        const app = await renderApp();
        jest.spyOn(app.device.store, 'getMany').mockReturnValue(new Promise(() => {}));

        await pressButtons('Dashboard', 'History');

        expect(screen.getByLabelText('Loading history')).toBeOnTheScreen();
    });

    it('returns to the browser from its empty state', async () => {
        await openHistory({ store: createFakeStore() });

        await pressButtons('Start browsing');

        expect(getHeading('Awhile')).toBeOnTheScreen();
    });

    it('renders only the first rows of 400 domains over 183 days', async () => {
        const day = Object.fromEntries(createDomains(400).map(domain => [domain, 1]));
        await openHistory({
            store: createUsageStore(Object.fromEntries(listDates(TODAY, 183).map(date => [date, day]))),
        });

        await pressControl('6 months', 'radio');

        expect(screen.getByText('1220 h')).toBeOnTheScreen();
        expect(listDomainRowLabels().length).toBeLessThan(40);
    });
});

describe.each([/totals:2027-03-04/, /totals:2027-03-10/])('History after a read failure of %s', keyPattern => {
    async function openUnreadableHistory() {
        const store = createUsageStore(MINUTES_BY_DATE);
        store.setFailingReads(keyPattern);
        return openHistory({ store });
    }

    it('shows a message instead of partial figures', async () => {
        await openUnreadableHistory();

        expect(getHeading('Couldn’t read your history')).toBeOnTheScreen();
        expect(queryControl('feed.example')).not.toBeOnTheScreen();
    });

    it('loads the range on Retry', async () => {
        const app = await openUnreadableHistory();
        app.device.store.setFailingReads(null);

        await pressButtons('Retry');

        expect(getControl('feed.example, 42 min')).toBeOnTheScreen();
    });
});

describe('one domain', () => {
    it('opens with the range of History, and its total and average', async () => {
        await openHistory();
        await pressControl('30 days', 'radio');

        await pressButtons('feed.example');

        expect(screen.getByLabelText('Total, 2.6 h')).toBeOnTheScreen();
        expect(screen.getByLabelText('Average, 4 min')).toBeOnTheScreen();
    });

    it.each([
        ['7 days', 0, 'Thursday, 4 March', '12 min'],
        ['6 months', 300, 'Daily average, 4 Mar – 10 Mar', '2 min'],
    ])('reads out the bar of %s at x = %i as "%s", %s', async (rangeName, x, expectedCaption, expectedValue) => {
        await renderApp({ store: createUsageStore(MINUTES_BY_DATE) });
        await pressButtons('Dashboard', 'feed.example');
        await pressControl(rangeName, 'radio');

        tapChart(x);

        expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
        expect(screen.getByText(expectedValue)).toBeOnTheScreen();
    });

    it('shows the time that it played behind other pages', async () => {
        await openDashboard([createTotal('a.example', 60, { concurrentPlaybackSeconds: { 'b.example': 1200 } })]);

        await pressButtons('a.example');

        expect(screen.getByText('20 min playing behind other pages')).toBeOnTheScreen();
    });

    it('names the time that its limit covered, where that differs', async () => {
        await openDashboard([createTotal('example.com', 120), createTotal('news.example.com', 480)], {
            domainLimits: [{ domain: 'example.com', dailyMinutes: 10 }],
            distractingDomains: ['news.example.com'],
        });

        await pressButtons('example.com');

        expect(screen.getByText('Today · 10 min toward the limit')).toBeOnTheScreen();
    });

    it('says so when the limits cannot be read', async () => {
        const store = createUsageStore(MINUTES_BY_DATE);
        store.entries.set('formatVersion', '2');
        store.setFailingReads(/domainLimits/);
        await openDashboard([], { store });

        await pressButtons('feed.example');

        expect(getHeading('Couldn’t read some of your data')).toBeOnTheScreen();
        expect(screen.queryByText('No daily limit yet')).not.toBeOnTheScreen();
    });

    it('shows a limit that was added from it', async () => {
        await renderApp({ store: createUsageStore(MINUTES_BY_DATE) });
        await pressButtons('Dashboard', 'feed.example');

        await pressButtons('Limit this site', 'Save');

        expect(screen.getByText('Limit 30 min')).toBeOnTheScreen();
        expect(screen.getByLabelText('At limit, 1 day')).toBeOnTheScreen();
    });
});
