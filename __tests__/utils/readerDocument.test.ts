import { getColors } from '../../src/theme/colors';
import { createReaderDocument, getReadingMinutes } from '../../src/utils/readerDocument';
import { createArticle } from '../../test/articles';

// The document's rendering and inertness are tested in real browsers: see e2e/pageScripts and e2e/webkit.

const OPTIONS = {
    url: 'https://www.fieldnotes.example/route',
    colors: getColors('dark', 'blue'),
    textSize: 18,
    isGrayscale: false,
};

describe('createReaderDocument', () => {
    it('escapes the URL', () => {
        const html = createReaderDocument({ ...OPTIONS, article: createArticle(), url: 'https://a.example/">' });

        expect(html).toContain('<base href="https://a.example/&quot;&gt;">');
    });

    it('declares the language and direction of the article', () => {
        const html = createReaderDocument({ ...OPTIONS, article: createArticle({ language: 'he', direction: 'rtl' }) });

        expect(html).toContain('<html lang="he" dir="rtl">');
    });

    it('omits the heading when the article has no title', () => {
        const html = createReaderDocument({ ...OPTIONS, article: createArticle({ title: '' }) });

        expect(html).not.toContain('<h1>');
    });
});

describe('getReadingMinutes', () => {
    it.each([
        [0, 1],
        [344, 1],
        [345, 2],
        [1380, 6],
    ])('estimates %i words at %i min', (wordCount, expected) => {
        expect(getReadingMinutes(wordCount)).toBe(expected);
    });
});
