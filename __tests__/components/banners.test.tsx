import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getHeading, pressButtons, queryControl, renderAppWithPage } from '../../test/userActions';
import { getReceivedCommands, postPageMessage } from '../../test/webView/engine';

const ONE_MINUTE_SESSION = { sessionLimit: { minutes: 1 } };
const FIVE_MINUTE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 5 }] };

describe('reminder banner', () => {
    it('is shown at the session limit', async () => {
        const app = await renderAppWithPage({ sessionLimit: { minutes: 2 } });

        app.advanceClock(120_000);

        expect(screen.getByText('That’s your 2 minutes')).toBeOnTheScreen();
    });

    it('is announced to a screen reader', async () => {
        const app = await renderAppWithPage({ sessionLimit: { minutes: 2 } });

        app.advanceClock(120_000);

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/2 minutes/));
    });

    it('closes on Dismiss', async () => {
        const app = await renderAppWithPage(ONE_MINUTE_SESSION);
        app.advanceClock(60_000);

        await pressButtons('Dismiss');

        expect(queryControl('Take a break')).not.toBeOnTheScreen();
    });

    it('is replaced by the Dashboard on "Take a break"', async () => {
        const app = await renderAppWithPage(ONE_MINUTE_SESSION);
        app.advanceClock(60_000);

        await pressButtons('Take a break');

        expect(getHeading('Dashboard')).toBeOnTheScreen();
        expect(queryControl('Take a break')).not.toBeOnTheScreen();
    });

    it('pauses media on "Take a break" although background play is on', async () => {
        const app = await renderAppWithPage({ ...ONE_MINUTE_SESSION, settings: { backgroundPlay: true } });
        postPageMessage({ type: 'playback', isAudible: true, playedMs: 0 });
        app.advanceClock(60_000);

        await pressButtons('Take a break');

        expect(getReceivedCommands()).toContainEqual({ type: 'pauseMedia' });
    });

    it('stays over Blocked when both limits end together', async () => {
        const app = await renderAppWithPage({ ...FIVE_MINUTE_LIMIT, sessionLimit: { minutes: 5 } });

        app.advanceClock(300_000);

        expect(queryControl('Go back')).toBeOnTheScreen();
        expect(queryControl('Take a break')).toBeOnTheScreen();
    });

    it('moves the content of Blocked below its height', async () => {
        const app = await renderAppWithPage({ ...FIVE_MINUTE_LIMIT, sessionLimit: { minutes: 5 } });
        app.advanceClock(300_000);

        fireEvent(screen.getByTestId('banner'), 'layout', { nativeEvent: { layout: { height: 130 } } });

        expect(screen.getByTestId('restrictionHeader')).toHaveStyle({ minHeight: 146 });
    });

    it('closes when another screen opens', async () => {
        const app = await renderAppWithPage(ONE_MINUTE_SESSION);
        app.advanceClock(60_000);

        await pressButtons('Tabs, 1 open');

        expect(queryControl('Take a break')).not.toBeOnTheScreen();
    });
});

describe('warning banner', () => {
    it.each([
        ['Bedtime starts in 1 minute', { time: '2027-03-10T22:58:00Z', nightlyBlockSchedule: { enabled: true } }],
        [
            'Work hours start in 1 minute',
            { time: '2027-03-10T08:58:00Z', workHours: { enabled: true }, settings: { isWorkHoursBlockEnabled: true } },
        ],
        ['1 minute left on All distracting sites', { aggregateLimit: { enabled: true, dailyMinutes: 2 } }],
    ])('says "%s"', async (expectedTitle, options) => {
        const app = await renderAppWithPage({ distractingDomains: ['example.com'], ...options });

        app.advanceClock(65_000);

        expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    });

    it('does not claim a full minute on a page opened 30 s before bedtime', async () => {
        await renderAppWithPage({
            time: '2027-03-10T22:59:30Z',
            distractingDomains: ['example.com'],
            nightlyBlockSchedule: { enabled: true },
        });

        expect(screen.getByText('Bedtime starts in under a minute')).toBeOnTheScreen();
    });

    it('does not claim a full minute for a new limit that has 20 s left', async () => {
        const app = await renderAppWithPage();
        app.advanceClock(280_000);

        app.applySettings(FIVE_MINUTE_LIMIT);

        expect(screen.getByText('Under a minute left on example.com')).toBeOnTheScreen();
    });

    it('shares one banner, with one Dismiss, with a reminder', async () => {
        const app = await renderAppWithPage({ ...FIVE_MINUTE_LIMIT, sessionLimit: { minutes: 4 } });

        app.advanceClock(240_000);

        expect(screen.getByTestId('banner')).toHaveTextContent(/1 minute left on example\.com.*That’s your 4 minutes/);
        expect(screen.getAllByRole('button', { name: 'Dismiss' })).toHaveLength(1);
    });

    it('names the domain one minute before its quota is exhausted', async () => {
        const app = await renderAppWithPage(FIVE_MINUTE_LIMIT);

        app.advanceClock(240_000);

        expect(screen.getByText('1 minute left on example.com')).toBeOnTheScreen();
    });

    it('closes on Dismiss', async () => {
        const app = await renderAppWithPage(FIVE_MINUTE_LIMIT);
        app.advanceClock(240_000);

        await pressButtons('Dismiss');

        expect(screen.queryByText('1 minute left on example.com')).not.toBeOnTheScreen();
    });
});
