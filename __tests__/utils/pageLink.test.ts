import { createPageLink } from '../../src/utils/pageLink';

it.each([
    ['https://www.example.com/', 'example.com'],
    ['http://example.com:8080/a?b=1#c', 'example.com:8080/a?b=1#c'],
    ['https://bank.example@example.org/login', 'example.org/login'],
    ['https://bücher.example/', 'xn--bcher-kva.example'],
    [`https://${'bank.'.repeat(20)}example.org/`, `${'bank.'.repeat(20)}example.org`],
    [`https://example.com/${'a'.repeat(100)}`, `example.com/${'a'.repeat(59)}…`],
])('shows %s as %s', (url, expectedAddress) => {
    expect(createPageLink(url, '').address).toBe(expectedAddress);
});

it.each([
    [' Haute\n  Route ', 'Haute Route'],
    ['\u200b ', 'example.com'],
])('titles the text %j as "%s"', (text, expectedTitle) => {
    expect(createPageLink('https://example.com/', text).title).toBe(expectedTitle);
});

it('rejects a URL without a host', () => {
    expect(createPageLink('https://?query', 'Text')).toBeNull();
});
