import { getOriginalUrl } from '../../src/utils/proxiedUrl';

describe('getOriginalUrl', () => {
    it.each([
        'https://www.google.com/amp/s/my-news.example.com/a',
        'https://www.google.co.uk/amp/my-news.example.com/a',
        'https://my--news-example-com.cdn.ampproject.org/c/s/my-news.example.com/a',
        'https://my--news-example-com.cdn.ampproject.org/v/my-news.example.com/a',
        'https://my--news-example-com.translate.goog/a',
        'https://web.archive.org/web/20200101000000/https://my-news.example.com/a',
        'https://web.archive.org/web/2020id_/my-news.example.com/a',
    ])('reads https://my-news.example.com/a from %s', url => {
        expect(getOriginalUrl(url)).toBe('https://my-news.example.com/a');
    });

    it.each([
        'https://example.org/amp/s/example.com/a',
        'https://www.google.com/search?q=/amp/s/example.com',
        'https://a.cdn.ampproject.org/rtv/example.com/a',
        'https://web.archive.org/details/example.com',
    ])('returns %s unchanged', url => {
        expect(getOriginalUrl(url)).toBe(url);
    });
});
