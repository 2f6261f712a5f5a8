import { escapeHtml } from '../../src/utils/escapeHtml';
import { escapeDisallowedTags } from '../../src/utils/readerHtml';

describe('escapeHtml', () => {
    it('escapes every character with a meaning in HTML', () => {
        expect(escapeHtml(`<é>&"'`)).toBe('&lt;é&gt;&amp;&quot;&#39;');
    });
});

describe('escapeDisallowedTags', () => {
    it.each([
        '<p>1 &lt; 2<br></p>',
        '<a href="https://a.example/?a=1&amp;b=2" title="1 > 0">Link</a>',
        '<img src="data:image/png;base64,AAAA" alt="">',
    ])('keeps %s', html => {
        expect(escapeDisallowedTags(html)).toBe(html);
    });

    it.each([
        ['<script>', '&lt;script>'],
        ['<meta http-equiv="refresh">', '&lt;meta http-equiv="refresh">'],
        ['<base href="/">', '&lt;base href="/">'],
        ['<me<meta>ta>', '&lt;me&lt;meta>ta>'],
        ['</main>', '&lt;/main>'],
        ['<!--', '&lt;!--'],
        ['<p onclick="run()">', '&lt;p onclick="run()">'],
        ['<p id="a"onclick="run()">', '&lt;p id="a"onclick="run()">'],
        ['<p id=a onclick=run()>', '&lt;p id=a onclick=run()>'],
        ['<p style="position: fixed">', '&lt;p style="position: fixed">'],
        ['<a href="/" target="_blank">', '&lt;a href="/" target="_blank">'],
        ['<img src="/?', '&lt;img src="/?'],
        ['<p title="<meta>">', '<p title="&lt;meta>">'],
    ])('escapes %s', (html, expected) => {
        expect(escapeDisallowedTags(html)).toBe(expected);
    });
});
