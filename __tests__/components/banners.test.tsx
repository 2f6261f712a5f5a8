import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getHeading, pressButtons, queryControl, renderAppWithPage } from '../../test/userActions';
import { getReceivedCommands, postPageMessage } from '../../test/webView/engine';

const ONE_MINUTE_SESSION = { sessionLimit: { minutes: 1 } };
const FIVE_MINUTE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 5 }] };

describe('reminder banner', () => {
    it('is shown and announced at the session limit', async () => {
        const app = await renderAppWithPage({ sessionLimit: { minutes: 2 } });

        app.advanceClock(120_000);

        expect(screen.getByText('That’s your 2 minutes')).toBeOnTheScreen();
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

    it('closes when another screen opens', async () => {
        const app = await renderAppWithPage(ONE_MINUTE_SESSION);
        app.advanceClock(60_000);

        await pressButtons('Tabs, 1 open');

        expect(queryControl('Take a break')).not.toBeOnTheScreen();
    });
});

describe('quota warning banner', () => {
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
