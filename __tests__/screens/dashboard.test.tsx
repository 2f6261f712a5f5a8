import { screen, within } from '@testing-library/react-native';
import { createFakeStore } from '../../dev/fakeStore';
import { createTotal } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import {
    MINUTES_BY_DATE,
    SEVEN_TOTALS,
    TODAY,
    createUsageStore,
    listDomainRowLabels,
    openDashboard,
    tapChart,
} from '../../test/reportScreens';
import { getHeading, pressButtons, renderAppWithPage } from '../../test/userActions';
import { completeLoad } from '../../test/webView/engine';

const MINUTES_BY_DOMAIN = {
    'a.example': 1,
    'b.example': 2,
    'c.example': 3,
    'd.example': 4,
    'e.example': 5,
    'f.example': 60,
};

describe('Dashboard', () => {
    it('shows the total of all domains', async () => {
        await renderApp({ store: createUsageStore({ [TODAY]: MINUTES_BY_DOMAIN }) });

        await pressButtons('Dashboard');

        expect(screen.getByText('1 h 15 min')).toBeOnTheScreen();
    });

    it('lists the top five domains', async () => {
        await renderApp({ store: createUsageStore({ [TODAY]: MINUTES_BY_DOMAIN }) });

        await pressButtons('Dashboard');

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
