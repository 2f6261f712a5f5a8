import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import {
    getAddressBar,
    getControl,
    getHeading,
    pressButtons,
    queryControl,
    renderAppWithPage,
} from '../../test/userActions';
import { completeLoad, getCurrentUrl, getMountedTabIds, getPendingUrl, openWindow } from '../../test/webView/engine';

async function openTwoTabs() {
    const app = await renderAppWithPage();
    openWindow('https://docs.example/');
    completeLoad({ title: 'Docs' });
    return app;
}

describe('Tabs', () => {
    it.each([
        ['Used up', { domainLimits: [{ domain: 'example.com', dailyMinutes: 1 }] }],
        [
            'Work hours',
            {
                distractingDomains: ['example.com'],
                workHours: { enabled: true },
                settings: { isWorkHoursBlockEnabled: true },
            },
        ],
    ])('names the reason for a blocked tab: %s', async (label, rules) => {
        const app = await renderAppWithPage();
        app.advanceClock(60_000);
        await pressButtons('Tabs, 1 open');

        app.applySettings(rules);

        expect(getControl('Example')).toHaveAccessibilityValue({ text: `Current tab, ${label}` });
    });

    it('marks only the current tab', async () => {
        await openTwoTabs();

        await pressButtons('Tabs, 2 open');

        expect(getControl('Example, example.com')).not.toHaveAccessibilityValue({ text: 'Current tab' });
        expect(getControl('Docs, docs.example')).toHaveAccessibilityValue({ text: 'Current tab' });
    });

    it('opens a new tab on the start page', async () => {
        await renderAppWithPage();

        await pressButtons('Tabs', 'New tab');

        expect(getHeading('Awhile')).toBeOnTheScreen();
        expect(getControl('Tabs, 2 open')).toBeOnTheScreen();
    });

    it('switches to a tab without reloading it', async () => {
        await openTwoTabs();

        await pressButtons('Tabs', 'Example');

        expect(getCurrentUrl()).toBe('https://example.com/');
        expect(getPendingUrl()).toBeNull();
    });

    it('removes a closed tab', async () => {
        await openTwoTabs();

        await pressButtons('Tabs', 'Close Docs');

        expect(queryControl('Docs')).not.toBeOnTheScreen();
        expect(screen.getByText('1 of 10 open')).toBeOnTheScreen();
    });

    it('reopens a closed tab on Undo', async () => {
        await openTwoTabs();
        await pressButtons('Tabs', 'Close Docs');

        await pressButtons('Undo', 'Back');

        expect(getPendingUrl()).toBe('https://docs.example/');
    });

    it('shows the start page after the last tab is closed', async () => {
        await renderAppWithPage();

        await pressButtons('Tabs', 'Close Example', 'Back');

        expect(getHeading('Awhile')).toBeOnTheScreen();
    });

    it('counts no time while it is open', async () => {
        const app = await renderAppWithPage();
        app.advanceClock(10_000);

        await pressButtons('Tabs');
        app.advanceClock(60_000);
        await pressButtons('Back');

        expect(screen.getByText('00:10')).toBeOnTheScreen();
    });
});

describe('with 10 tabs', () => {
    async function openFullTabList() {
        const { services } = await renderApp();
        for (let tabCount = 1; tabCount < 10; tabCount += 1) {
            act(() => services.tabs.openTab());
        }
        await pressButtons('Tabs, 10 open');
    }

    it('disables "New tab" in the list and says why', async () => {
        await openFullTabList();

        expect(getControl('New tab')).toBeDisabled();
        expect(screen.getByText('10 of 10 open · Close one first')).toBeOnTheScreen();
    });

    it('disables "New tab" in the menu', async () => {
        await openFullTabList();

        await pressButtons('Back', 'Menu');

        expect(getControl('New tab')).toBeDisabled();
    });
});

describe('after a restart', () => {
    async function restartWithTwoTabs() {
        const app = await openTwoTabs();
        await app.setForeground(false);
        await app.restartApp();
    }

    it('mounts only the current tab', async () => {
        await restartWithTwoTabs();

        expect(getAddressBar()).toHaveTextContent('docs.example');
        expect(getMountedTabIds()).toHaveLength(1);
    });

    it('loads another restored tab on its first use', async () => {
        await restartWithTwoTabs();

        await pressButtons('Tabs', 'Example');

        expect(getPendingUrl()).toBe('https://example.com/');
    });
});
