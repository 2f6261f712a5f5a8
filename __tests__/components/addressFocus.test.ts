import { screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { getAddressBar, openAddressEditor, renderAppWithPage } from '../../test/userActions';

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
