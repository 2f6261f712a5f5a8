import { fireEvent } from '@testing-library/react-native';
import { flushUpdates } from '../../test/renderApp';
import { getControl, renderAppWithPage } from '../../test/userActions';
import { postPageMessage } from '../../test/webView/engine';

function tapControl(name, timestamp) {
    fireEvent.press(getControl(name), { nativeEvent: { pageX: 200, pageY: 700, timestamp } });
    return flushUpdates();
}

it('ignores the second tap on the button that opens a sheet', async () => {
    await renderAppWithPage();
    await tapControl('Menu', 1000);

    await tapControl('Settings', 1150);

    expect(getControl('Find in page')).toBeOnTheScreen();
});

it('ignores the second tap on the row that closes a sheet', async () => {
    await renderAppWithPage();
    postPageMessage({ type: 'linkLongPress', url: 'https://example.org/', text: 'Link' });
    await tapControl('Open in background', 5000);

    await tapControl('Dashboard', 5150);

    expect(getControl('Tabs, 2 open')).toBeOnTheScreen();
});
