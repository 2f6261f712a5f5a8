import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fillField, pressButtons, renderAppWithPage } from '../../test/userActions';
import {
    getCurrentUrl,
    getDefaultTabId,
    getPendingNavigationType,
    getPendingUrl,
    getReceivedCommands,
    postPageMessage,
    tapLink,
} from '../../test/webView/engine';
import { getNativeConfig, isPopupOpen, openPopup, showDialog } from '../../test/webView/windows';

const RULES = {
    domainLimits: [
        { domain: 'example.com', dailyMinutes: 1 },
        { domain: 'example.org', dailyMinutes: 30 },
    ],
    distractingDomains: ['facebook.com'],
};

describe('a popup', () => {
    it.each([
        ['https://pay.example/', true],
        ['https://login.example.com/', true],
        ['https://www.facebook.com/dialog/oauth', true],
        ['https://www.facebook.com/', false],
        ['https://example.org/', false],
    ])('at %s stays open: %s', async (url, isOpenExpected) => {
        await renderAppWithPage(RULES);
        const tabId = getDefaultTabId();

        openPopup(url);

        expect(isPopupOpen(tabId)).toBe(isOpenExpected);
    });

    it('loads a limited site in a tab instead', async () => {
        await renderAppWithPage(RULES);

        openPopup('https://example.org/');

        expect(getPendingUrl()).toBe('https://example.org/');
    });

    it('closes when its tab is blocked', async () => {
        const app = await renderAppWithPage(RULES);
        const tabId = getDefaultTabId();
        openPopup('https://pay.example/');

        app.advanceClock(60_000);

        expect(isPopupOpen(tabId)).toBe(false);
    });

    it('closes on Back, which leaves its page open', async () => {
        await renderAppWithPage();
        openPopup('https://pay.example/');

        await pressButtons('Back');

        expect(isPopupOpen()).toBe(false);
        expect(getCurrentUrl()).toBe('https://example.com/');
    });
});

describe('a page beneath another screen', () => {
    async function coverPage() {
        await renderAppWithPage();
        const tabId = getDefaultTabId();
        await pressButtons('Tabs, 1 open');
        return tabId;
    }

    it('shows no dialog', async () => {
        const tabId = await coverPage();

        expect(showDialog(tabId)).toBe(false);
    });

    it('closes its keyboard', async () => {
        const tabId = await coverPage();

        expect(getReceivedCommands({ tabId })).toContainEqual({ type: 'dismissKeyboard' });
    });
});

it.each([true, false])('holds a page visible off screen only if it plays: %s', async isAudible => {
    await renderAppWithPage({ settings: { backgroundPlay: true } });

    postPageMessage({ type: 'playback', isAudible, playedMs: 0 });

    expect(getNativeConfig().shouldKeepVisible).toBe(isAudible);
});

it.each([
    ['https://docs.example/', 'click'],
    ['https://example.org/', Platform.select({ android: 'click', ios: 'other' })],
])('loads a link to %s as a navigation of type %s', async (url, expectedType) => {
    await renderAppWithPage(RULES);

    tapLink(url);

    expect(getPendingNavigationType()).toBe(expectedType);
});

it('clears the find highlights of a tab that is switched away from', async () => {
    const app = await renderAppWithPage();
    const tabId = getDefaultTabId();
    await pressButtons('Menu', 'Find in page');
    fillField('Find in page', 'cats');

    await app.emitIncomingLink('https://example.org/');

    expect(getReceivedCommands({ tabId }).findLast(({ type }) => type === 'find').query).toBe('');
});

it.each([
    ['tel:+1%20555', 'example.com wants to start a call. +1 555'],
    ['shop://item/1', 'example.com wants to open the app for “shop” links. shop://item/1'],
])('asks about %s with "%s"', async (url, expectedText) => {
    await renderAppWithPage();

    tapLink(url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
