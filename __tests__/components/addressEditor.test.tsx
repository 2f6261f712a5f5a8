import { screen } from '@testing-library/react-native';
import {
    getAddressBar,
    getControl,
    loadPage,
    openAddressEditor,
    pressButtons,
    queryControl,
    renderAppWithPage,
    submitAddress,
    typeAddress,
} from '../../test/userActions';
import { getLoadCount, getPendingUrl, pushState } from '../../test/webView/engine';

describe('address editor', () => {
    it('opens with the full URL selected', async () => {
        await renderAppWithPage();

        openAddressEditor();

        expect(getAddressBar()).toHaveDisplayValue('https://example.com/');
        expect(getAddressBar()).toHaveProp('selectTextOnFocus', true);
    });

    it('empties the field on Clear', async () => {
        await renderAppWithPage();
        openAddressEditor();

        await pressButtons('Clear');

        expect(getAddressBar()).toHaveDisplayValue('');
    });

    it('loads nothing on Cancel', async () => {
        await renderAppWithPage();
        typeAddress('example.org');

        await pressButtons('Cancel');

        expect(getAddressBar()).toHaveTextContent('example.com');
        expect(getPendingUrl()).toBeNull();
    });

    it('keeps typed text when the page changes its URL', async () => {
        await renderAppWithPage();
        typeAddress('cats');

        pushState('https://example.com/next');

        expect(getAddressBar()).toHaveDisplayValue('cats');
    });

    it('refuses more than 8,192 characters with a message', async () => {
        await renderAppWithPage();

        submitAddress('a'.repeat(8193));

        expect(screen.getByText(/up to 8,192 characters/)).toBeOnTheScreen();
        expect(getPendingUrl()).toBeNull();
    });
});

describe('address suggestions', () => {
    it.each([
        ['cats', 'cats, Search with DuckDuckGo', 'https://duckduckgo.com/?q=cats'],
        ['example.org', 'example.org, Open this address', 'https://example.org/'],
        ['exam', 'Example, example.com', 'https://example.com/'],
    ])('for "%s" offer "%s", which loads %s', async (text, suggestionName, expectedUrl) => {
        await renderAppWithPage();
        loadPage('docs.example');
        typeAddress(text);

        await pressButtons(suggestionName);

        expect(getPendingUrl()).toBe(expectedUrl);
    });

    it('switch to an open tab without reloading it', async () => {
        await renderAppWithPage();
        await pressButtons('Tabs', 'New tab');
        openAddressEditor();

        await pressButtons('Example');

        expect(getControl('Timer')).toBeOnTheScreen();
        expect(getLoadCount()).toBe(1);
    });

    it('omit a distracting site before the user types', async () => {
        await renderAppWithPage({ distractingDomains: ['example.com'] });

        openAddressEditor();

        expect(queryControl('Example')).not.toBeOnTheScreen();
    });
});
