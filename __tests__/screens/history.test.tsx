import { act, screen, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createFakeStore } from '../../dev/fakeStore';
import { listDates } from '../../src/utils/dates';
import { createDomains } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import {
    MINUTES_BY_DATE,
    SEVEN_TOTALS,
    TODAY,
    createUsageStore,
    listDomainRowLabels,
    openDashboard,
    openHistory,
    tapChart,
} from '../../test/reportScreens';
import { getControl, getHeading, pressButtons, pressControl, queryControl } from '../../test/userActions';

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

    it.each([
        ['total', '56 min'],
        ['daily average', '2 min a day'],
    ])('shows the %s of the range as "%s"', async (_name, expectedText) => {
        await openHistory();

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        ['change', '87% less than prior 7 days'],
        ['focus ratio', 'Focus, 40%'],
    ])('labels the %s of the range "%s"', async (_name, expectedLabel) => {
        await openHistory();

        expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    });

    it('filters to the domains that are marked as distracting', async () => {
        await openHistory({
            store: createUsageStore({ [TODAY]: { 'docs.example': 14, 'a.example': 5 } }),
            distractingDomains: ['a.example'],
        });

        await pressButtons('Distracting only');

        expect(listDomainRowLabels()).toEqual(['a.example, 5 min, 100%']);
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
