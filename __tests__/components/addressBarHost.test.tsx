import { getAddressBar, renderAppWithPage } from '../../test/userActions';

it.each([
    ['an international domain', 'xn--bcher-kva.example', 'https://bücher.example/'],
    ['an alias', 'twitter.com', 'https://twitter.com/home'],
    ['a proxied copy', 'www-reddit-com.translate.goog', 'https://www-reddit-com.translate.goog/'],
])('the address bar shows %s as its real host, %s', async (_name, expectedHost, initialUrl) => {
    await renderAppWithPage({ initialUrl });

    expect(getAddressBar()).toHaveTextContent(expectedHost);
});
