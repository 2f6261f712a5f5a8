import { act, screen } from '@testing-library/react-native';
import { flushUpdates } from '../../test/renderApp';
import {
    getAddressBar,
    getControl,
    getHeading,
    pressButtons,
    queryControl,
    renderAppWithPage,
} from '../../test/userActions';

const BEDTIME = { time: '2027-03-10T22:59:00Z', nightlyBlockSchedule: { enabled: true } };
const WORK_HOURS = {
    time: '2027-03-10T08:59:00Z',
    workHours: { enabled: true },
    settings: { isWorkHoursBlockEnabled: true },
};
const STRICT_MODE = { settings: { isStrictModeEnabled: true } };

async function browseDistractingSite(options = {}) {
    const app = await renderAppWithPage({ distractingDomains: ['example.com'], ...options });
    app.advanceClock(60_000);
    return app;
}

describe('Blocked in a scheduled window', () => {
    it.each([
        ['Bedtime', 'Available again at 07:00', BEDTIME],
        ['Work hours', 'Available again at 17:00', WORK_HOURS],
    ])('shows "%s" and "%s"', async (expectedReason, expectedTime, options) => {
        await browseDistractingSite(options);

        expect(screen.getByText(expectedReason)).toBeOnTheScreen();
        expect(screen.getByText(expectedTime)).toBeOnTheScreen();
    });

    it('leads to Quiet hours', async () => {
        await browseDistractingSite(BEDTIME);

        await pressButtons('Edit quiet hours');

        expect(getHeading('Quiet hours')).toBeOnTheScreen();
    });

    it('does not offer "5 more minutes" for an exhausted limit', async () => {
        await browseDistractingSite({ ...BEDTIME, domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] });

        expect(queryControl('5 more minutes')).not.toBeOnTheScreen();
    });

    it.each([
        ['23:00', 45],
        ['00:01', 106],
    ])('closes a site with a 2 h limit until 07:00 at %s', async (_time, elapsedMinutes) => {
        const app = await renderAppWithPage({
            ...BEDTIME,
            time: '2027-03-10T22:15:00Z',
            domainLimits: [{ domain: 'example.com', dailyMinutes: 120 }],
        });

        app.advanceClock(elapsedMinutes * 60_000);
        await flushUpdates();

        expect(screen.getByText('Available again at 07:00')).toBeOnTheScreen();
    });

    it('gives the end of bedtime for a quota that is exhausted at 21:00', async () => {
        await browseDistractingSite({
            ...BEDTIME,
            time: '2027-03-10T20:59:00Z',
            domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }],
        });

        expect(screen.getByText('Available again at 07:00')).toBeOnTheScreen();
        expect(screen.getByText('in 10 h')).toBeOnTheScreen();
    });

    it.each([
        ['Available again on Saturday at 09:00', [1, 2, 3, 4, 5]],
        ['Your quiet hours keep it closed all week', [0, 1, 2, 3, 4, 5, 6]],
    ])('shows "%s" when bedtime adjoins work hours on weekdays %j', async (expectedText, weekdays) => {
        const app = await browseDistractingSite();

        app.applySettings({
            settings: { isWorkHoursBlockEnabled: true },
            workHours: { enabled: true, weekdays },
            nightlyBlockSchedule: { enabled: true, startMinute: 17 * 60, endMinute: 9 * 60 },
        });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('shows that a pending end of bedtime applies at 07:00', async () => {
        const { services } = await browseDistractingSite({ ...BEDTIME, ...STRICT_MODE });
        const schedule = { ...services.runtime.getState().preferences.nightlyBlockSchedule, enabled: false };

        act(() => services.rules.requestChange({ rule: 'nightlyBlockSchedule', schedule }));

        expect(screen.getByText('Bedtime · Switches off at 07:00')).toBeOnTheScreen();
    });

    it('omits a pending change of another site', async () => {
        const { services } = await browseDistractingSite({
            ...BEDTIME,
            ...STRICT_MODE,
            distractingDomains: ['example.com', 'feed.example'],
        });

        act(() => services.rules.setPatternListed('distractingDomains', 'feed.example', false));

        expect(queryControl('Cancel the change to feed.example')).not.toBeOnTheScreen();
    });
});

describe.each([
    ['Focus', 'End focus', 'Available again at 10:26', rules => rules.startFocus(25)],
    ['Taking a break', 'End break', 'Available again at 10:06', rules => rules.startBreak()],
])('Blocked for "%s"', (expectedReason, buttonLabel, expectedTime, startBlock) => {
    async function blockSite(options = {}) {
        const { services } = await browseDistractingSite(options);
        act(() => startBlock(services.rules));
    }

    it('shows the reason and the end time', async () => {
        await blockSite();

        expect(screen.getByText(expectedReason)).toBeOnTheScreen();
        expect(screen.getByText(expectedTime)).toBeOnTheScreen();
    });

    it(`returns to the page on "${buttonLabel}"`, async () => {
        await blockSite();

        await pressButtons(buttonLabel);

        expect(getAddressBar()).toHaveTextContent('example.com');
    });

    it(`has no "${buttonLabel}" in strict mode`, async () => {
        await blockSite(STRICT_MODE);

        expect(getControl('Go back')).toBeOnTheScreen();
        expect(queryControl(buttonLabel)).not.toBeOnTheScreen();
    });
});
