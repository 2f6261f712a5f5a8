import { render } from '@testing-library/react-native';
import { PhoneReaderView } from '../../../src/device/webView/PhoneReaderView';
import { getReaderView } from '../../../test/webView/reader';

it.each([
    ['https://feed.example/', false],
    ['bankapp://pay', false],
    ['https://example.com/story#note', true],
    ['data:text/html;charset=utf-8;base64,', true],
    ['about:blank', true],
])('after a commit of %s, keeps the view: %s', (url, isKept) => {
    render(<PhoneReaderView html="<p>Story</p>" url="https://example.com/story" onOpenLink={jest.fn()} />);
    const view = getReaderView();

    view.emitEvent('onLoadingStart', { url });

    expect(getReaderView() === view).toBe(isKept);
});
