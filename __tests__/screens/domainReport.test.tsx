import { screen } from '@testing-library/react-native';
import { createTotal } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { MINUTES_BY_DATE, createUsageStore, openDashboard, openHistory, tapChart } from '../../test/reportScreens';
import { getHeading, pressButtons, pressControl } from '../../test/userActions';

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
