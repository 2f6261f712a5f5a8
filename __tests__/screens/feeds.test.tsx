import { screen } from '@testing-library/react-native';
import { flushUpdates, launchApp } from '../../test/renderApp';
import { openSettingsScreen } from '../../test/screenActions';
import { startServices } from '../../test/serviceDriver';
import { getControl, getHeading, pressButtons, pressControl } from '../../test/userActions';

function openFeeds(settings = {}) {
    return openSettingsScreen('Feeds', { settings });
}

describe('scroll stops', () => {
    it.each([
        [null, 'Scroll stops', 'switch', 'Feeds, Stop every 20 screens'],
        [null, '40 screens', 'radio', 'Feeds, Stop every 40 screens'],
        [20, '10 screens', 'radio', 'Feeds, Stop every 10 screens'],
        [20, 'Scroll stops', 'switch', 'Feeds, Off'],
    ])('change from %s by the "%s" %s to "%s"', async (scrollThresholdScreenCount, name, role, expectedName) => {
        await openFeeds({ scrollThresholdScreenCount });

        await pressControl(name, role);
        await pressButtons('Back');

        expect(getControl(expectedName)).toBeOnTheScreen();
    });

    it('point to the distracting domains while there are none', async () => {
        await openFeeds();

        expect(getControl('Distracting domains, None yet. Choose your sites first.')).toBeOnTheScreen();
    });
});

describe('scroll stops in strict mode', () => {
    const SETTINGS = { isStrictModeEnabled: true, scrollThresholdScreenCount: 20 };

    it('say beforehand which threshold waits', async () => {
        await openFeeds(SETTINGS);

        expect(screen.getByText('Strict mode: fewer screens apply now, more at midnight.')).toBeOnTheScreen();
    });

    it('apply a lower threshold at once', async () => {
        await openFeeds(SETTINGS);

        await pressControl('10 screens', 'radio');

        expect(getControl('10 screens', 'radio')).toBeChecked();
    });

    it('show a higher threshold as pending', async () => {
        await openFeeds(SETTINGS);

        await pressControl('40 screens', 'radio');

        expect(getControl('20 screens', 'radio')).toBeChecked();
        expect(screen.getByText('Changes to 40 screens at midnight')).toBeOnTheScreen();
    });

    it('say that a threshold replaces the pending change', async () => {
        await openFeeds(SETTINGS);

        await pressControl('Scroll stops', 'switch');

        expect(screen.getByText(/Either replaces the waiting change\.$/)).toBeOnTheScreen();
    });
});

it.each([
    ['Hide recommendations', 'shouldHideYouTubeRecommendations'],
    ['No Shorts feed', 'shouldHideYouTubeShorts'],
])('saves "%s" as %s', async (title, settingName) => {
    const app = await openFeeds();

    await pressControl(title, 'switch');

    expect(app.services.runtime.getState().preferences.settings[settingName]).toBe(true);
});

describe('scroll figures', () => {
    /** The store after ten screens on a distracting site, and the stop that they cause. */
    async function createStoreWithScrolling() {
        const driver = await startServices({
            distractingDomains: ['feed.example'],
            settings: { scrollThresholdScreenCount: 10 },
        });
        driver.loadPage('feed.example');
        driver.advanceClock(10_000);
        driver.reportScroll(10);
        driver.services.tabs.openTab();
        driver.setForeground(false);
        await flushUpdates();
        return driver.device.store;
    }

    it('have no daily figure without data', async () => {
        await openFeeds();

        expect(screen.getByText('A short video counts as one screen.')).toBeOnTheScreen();
    });

    it('give the daily screen count', async () => {
        await launchApp({ store: await createStoreWithScrolling() });

        await pressButtons('Settings', 'Feeds');

        expect(screen.getByText(/You scroll about 10 screens a day on these sites\.$/)).toBeOnTheScreen();
    });

    it('give the stops of the last 7 days', async () => {
        await launchApp({ store: await createStoreWithScrolling() });

        await pressButtons('Settings', 'Feeds');

        expect(screen.getByLabelText('Stops, 1')).toBeOnTheScreen();
    });

    it('are shown as unread when a past day cannot be read', async () => {
        const store = await createStoreWithScrolling();
        store.setFailingReads(/^totals:2027-03-10$/);
        await launchApp({ store, time: '2027-03-13T10:00Z' });

        await pressButtons('Settings', 'Feeds');

        expect(getHeading('Couldn’t read your history')).toBeOnTheScreen();
    });
});
