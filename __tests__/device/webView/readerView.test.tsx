import { render, screen } from '@testing-library/react-native';
import { PhoneReaderView } from '../../../src/device/webView/PhoneReaderView';
import { getReaderView, tapReaderLink } from '../../../test/webView/reader';

const PAGE_URL = 'https://example.com/story';
const onOpenLink = jest.fn();

beforeEach(() => {
    render(<PhoneReaderView html="<p>Story</p>" url={PAGE_URL} onOpenLink={onOpenLink} />);
});

it('loads the document under the URL of its page', () => {
    expect(getReaderView().pendingNavigation).toMatchObject({ url: PAGE_URL });
    expect(onOpenLink).not.toHaveBeenCalled();
});

it('has neither JavaScript nor a message bridge', () => {
    expect(getReaderView().props).toMatchObject({ javaScriptEnabled: false, messagingEnabled: false });
});

it.each([
    PAGE_URL,
    'https://example.com/other#note',
    'https://example.org/',
    'mailto:hello@example.com',
    'bankapp://pay',
    'data:text/html,text',
])('refuses %s and hands it to the app', url => {
    expect(tapReaderLink(url)).toBe(false);
    expect(onOpenLink.mock.calls).toEqual([[url]]);
});

it('follows a footnote itself', () => {
    expect(tapReaderLink(`${PAGE_URL}#note`)).toBe(true);
    expect(onOpenLink).not.toHaveBeenCalled();
});

it('loads a changed document at the same fraction of its height', () => {
    getReaderView().emitEvent('onScroll', { contentOffset: { y: 1000 }, contentSize: { height: 4000 } });

    screen.rerender(<PhoneReaderView html="<p>Larger</p>" url={PAGE_URL} onOpenLink={onOpenLink} />);

    expect(getReaderView().props.newSource).toEqual({
        html: expect.stringContaining('id="awhile-scroll-target" style="position: absolute; top: 25%"'),
        baseUrl: `${PAGE_URL}#awhile-scroll-target`,
    });
});

it('replaces a view whose renderer has crashed', () => {
    const view = getReaderView();

    view.emitCrash();

    expect(getReaderView()).not.toBe(view);
});
