import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { launchApp } from '../../test/renderApp';
import { pressButtons, renderAppWithPage } from '../../test/userActions';
import { failLoad, tapLink } from '../../test/webView/engine';

const INPUT_HANDLER_NAMES = [
    'onClick',
    'onPress',
    'onResponderMove',
    'onChangeText',
    'onRNCSliderValueChange',
    'onAccessibilityAction',
];
const TYPES_WITH_NATIVE_ROLE = ['TextInput', 'RNCSlider'];

function getText(node) {
    return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function isControl({ type, props }) {
    return typeof type === 'string' && INPUT_HANDLER_NAMES.some(name => props[name]);
}

function describeControl(element) {
    const { type, props } = element;
    return {
        role: props.role ?? props.accessibilityRole ?? TYPES_WITH_NATIVE_ROLE.find(name => name === type),
        name: props['aria-label'] ?? props.accessibilityLabel ?? getText(element),
    };
}

/** Finds controls by their input handlers, since a query by role would miss those without one. */
function expectRolesAndNames() {
    const controls = screen.UNSAFE_root.findAll(isControl)
        .filter(element => !isHiddenFromAccessibility(element))
        .map(describeControl);

    expect(controls).not.toHaveLength(0);
    expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
}

async function renderAppWithUsage() {
    const app = await renderAppWithPage({
        domainLimits: [{ domain: 'example.com', dailyMinutes: 5 }],
        distractingDomains: ['feed.example'],
        workHours: { enabled: true },
        sessionLimit: { minutes: 2 },
        settings: { grayscale: true, isInterstitialEnabled: true },
    });
    act(() => app.services.bookmarks.addBookmark({ url: 'https://docs.example/', title: 'Docs' }));
    app.advanceClock(60_000);
    return app;
}

describe('every control has a role and a name', () => {
    it.each([
        ['Welcome', []],
        ['Setup', ['Choose my limits']],
    ])('on %s', async (_, buttonNames) => {
        await launchApp();

        await pressButtons(...buttonNames);

        expectRolesAndNames();
    });

    it.each([
        ['the start page', ['Back']],
        ['the address editor', ['Search or enter address']],
        ['the menu', ['Menu']],
        ['the find bar', ['Menu', 'Find in page']],
        ['Tabs, with a snackbar', ['Tabs', 'Close Example']],
        ['Bookmarks', ['Menu', 'Bookmarks']],
        ['the Dashboard', ['Dashboard']],
        ['History', ['Dashboard', 'History']],
        ['one domain', ['Dashboard', 'example.com']],
        ['Work hours', ['Dashboard', 'Edit work hours']],
        ['the limit form', ['Menu', 'Daily limit']],
        ['Domain limits', ['Back', 'Limits']],
        ['Settings', ['Back', 'Settings']],
        ['Session limit', ['Back', 'Settings', 'Session limit']],
        ['Distracting domains', ['Back', 'Settings', 'Distracting domains']],
        ['Grayscale', ['Back', 'Settings', 'Grayscale applies to']],
        ['Search engine', ['Back', 'Settings', 'Search engine']],
        ['Appearance', ['Back', 'Settings', 'Theme, color and timer']],
    ])('on %s', async (_, buttonNames) => {
        await renderAppWithUsage();

        await pressButtons(...buttonNames);

        expectRolesAndNames();
    });

    it.each([
        ['a page with the reminder', 60_000],
        ['a page with the quota warning', 180_000],
        ['Blocked', 240_000],
    ])('on %s', async (_, durationMs) => {
        const app = await renderAppWithUsage();

        app.advanceClock(durationMs);

        expectRolesAndNames();
    });

    it('on the interstitial', async () => {
        await renderAppWithUsage();

        tapLink('https://feed.example/');

        expectRolesAndNames();
    });

    it('on an error page', async () => {
        await renderAppWithUsage();
        tapLink('https://example.org/');

        failLoad('dns');

        expectRolesAndNames();
    });
});
