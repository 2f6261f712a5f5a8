import { screen } from '@testing-library/react-native';
import { openMenu } from '../../test/screenActions';
import { fillField, getControl, pressButtons, queryControl } from '../../test/userActions';
import { getPendingUrl, tapHashLink } from '../../test/webView/engine';

describe('bookmarks', () => {
    async function addBookmark() {
        await openMenu();
        await pressButtons('Bookmark');
    }

    it.each([
        ['the start page', ['Back']],
        ['the Bookmarks screen', ['Back', 'Edit bookmarks']],
    ])('open from %s', async (_, buttonNames) => {
        await addBookmark();

        await pressButtons(...buttonNames, 'Example');

        expect(getPendingUrl()).toBe('https://example.com/');
        expect(getControl('Stop')).toBeOnTheScreen();
    });

    it('are removed from the menu', async () => {
        await addBookmark();

        await pressButtons('Menu', 'Remove bookmark', 'Back');

        expect(queryControl('Example')).not.toBeOnTheScreen();
    });

    it('are recognized at another fragment of the page', async () => {
        await addBookmark();
        tapHashLink('https://example.com/#notes');

        await pressButtons('Menu');

        expect(getControl('Remove bookmark')).toBeOnTheScreen();
    });

    it('are restored by Undo after removal from the list', async () => {
        await addBookmark();
        await pressButtons('Menu', 'Bookmarks', 'Remove Example');

        await pressButtons('Undo');

        expect(getControl('Example, example.com')).toBeOnTheScreen();
    });

    it.each([
        ['Reading', 'Reading'],
        ['  ', 'Enter a name'],
    ])('renamed to "%s" show "%s"', async (name, expectedText) => {
        await addBookmark();
        await pressButtons('Menu', 'Bookmarks', 'Rename Example');

        fillField('Name', name);
        await pressButtons('Save');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
});
