import { screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { getAddressBar, openAddressEditor, pressButtons, renderAppWithPage } from '../../test/userActions';

it('focuses the address field by command on iOS, where autoFocus does not select its text', async () => {
    await renderAppWithPage();

    openAddressEditor();

    expect({
        autoFocus: getAddressBar().props.autoFocus,
        focusCallCount: screen.UNSAFE_getByType(TextInput).instance.focus.mock.calls.length,
    }).toEqual(
        Platform.select({
            android: { autoFocus: true, focusCallCount: 0 },
            ios: { autoFocus: false, focusCallCount: 1 },
        }),
    );
});

it('focuses a bookmark’s name field by command on iOS', async () => {
    await renderAppWithPage();

    await pressButtons('Menu', 'Bookmark', 'Menu', 'Bookmarks', 'Rename Example');

    expect(screen.UNSAFE_getByType(TextInput).instance.focus).toHaveBeenCalledTimes(
        Platform.select({ android: 0, ios: 1 }),
    );
});
