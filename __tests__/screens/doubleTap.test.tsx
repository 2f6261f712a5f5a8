import { fireEvent } from '@testing-library/react-native';
import { flushUpdates } from '../../test/renderApp';
import { openSettings } from '../../test/screenActions';
import { getControl, renderAppWithPage, typeAddress } from '../../test/userActions';
import { getPendingUrl, postPageMessage } from '../../test/webView/engine';

function tapControl(name, timestamp, role = 'button') {
    fireEvent.press(getControl(name, role), { nativeEvent: { pageX: 200, pageY: 700, timestamp } });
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

it('ignores the second tap on the row that opens a screen', async () => {
    await openSettings();
    await tapControl('Work hours', 9000);

    await tapControl('Thursday', 9150, 'checkbox');

    expect(getControl('Thursday', 'checkbox')).toBeChecked();
});

it('goes back two screens on two quick taps on Back', async () => {
    await openSettings();
    await tapControl('Work hours', 10_000);
    await tapControl('Back', 11_000);

    await tapControl('Back', 11_200);

    expect(getControl('Menu')).toBeOnTheScreen();
});

it('ignores the second tap on the suggestion that closes the address editor', async () => {
    await renderAppWithPage();
    typeAddress('cats');
    await tapControl('cats', 13_000);

    await tapControl('Stop', 13_150);

    expect(getPendingUrl()).toBe('https://duckduckgo.com/?q=cats');
});
