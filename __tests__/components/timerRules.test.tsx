import { screen } from '@testing-library/react-native';
import { expandTimer, scrollDown, scrollUp } from '../../test/pageInput';
import { getControl, loadPage, renderAppWithPage } from '../../test/userActions';

const BEDTIME = { distractingDomains: ['example.com'], nightlyBlockSchedule: { enabled: true } };

it('names a limited section, and shows the time of the whole site as today’s', async () => {
    const app = await renderAppWithPage({
        initialUrl: 'https://youtube.com/watch',
        domainLimits: [{ domain: 'youtube.com', pathPrefix: '/shorts', dailyMinutes: 10 }],
    });
    app.advanceClock(180_000);
    loadPage('m.youtube.com/shorts/abc');
    app.advanceClock(120_000);

    expandTimer();

    expect(screen.getByText('YouTube Shorts')).toBeOnTheScreen();
    expect(screen.getByText('2 of 10 min')).toBeOnTheScreen();
    expect(screen.getByText('5 min today')).toBeOnTheScreen();
});

it('names the aggregate limit, and shows the time of only this site as today’s', async () => {
    const app = await renderAppWithPage({
        distractingDomains: ['example.com', 'example.org'],
        aggregateLimit: { enabled: true, dailyMinutes: 30 },
    });
    app.advanceClock(180_000);
    loadPage('example.org');
    app.advanceClock(120_000);

    expandTimer();

    expect(screen.getByText('All distracting sites')).toBeOnTheScreen();
    expect(screen.getByText('5 of 30 min')).toBeOnTheScreen();
    expect(screen.getByText('2 min today')).toBeOnTheScreen();
});

it('restarts today’s time at midnight', async () => {
    const app = await renderAppWithPage({ time: '2027-03-10T23:55:00Z' });
    app.advanceClock(180_000);
    loadPage('news.example.com');

    app.advanceClock(240_000);

    expect(getControl('Timer')).toHaveAccessibleName(/example\.com, 2 min today/);
});

it('shows the screens scrolled on this site only', async () => {
    await renderAppWithPage();
    scrollDown(7);
    scrollUp();
    loadPage('example.org');
    scrollDown(2.6);

    expandTimer();

    expect(screen.getByText('3 screens')).toBeOnTheScreen();
});

it('says that a section of a limited site is always allowed', async () => {
    await renderAppWithPage({
        initialUrl: 'https://example.com/inbox',
        domainLimits: [{ domain: 'example.com', dailyMinutes: 5 }],
        allowlist: ['example.com/inbox'],
    });

    expandTimer();

    expect(screen.getByText('Always allowed')).toBeOnTheScreen();
});

it.each([
    ['22:48', 'Bedtime starts in 12 min'],
    ['21:59', 'No limit'],
])('shows at %s, with bedtime at 23:00, "%s"', async (timeOfDay, expectedText) => {
    await renderAppWithPage({ ...BEDTIME, time: `2027-03-10T${timeOfDay}:00Z` });

    expandTimer();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
