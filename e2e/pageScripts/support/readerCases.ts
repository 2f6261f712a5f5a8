// The reader tests of both engines.
import { getColors } from '../../../src/theme/colors';
import type { Article, ReaderAppearance } from '../../../src/types/reader';
import { createReaderDocument } from '../../../src/utils/readerDocument';
import { createArticle } from '../../../test/articles';
import type { FixtureServer } from './fixtureServer';

/** 120 words. */
export const PARAGRAPHS =
    `<p>${'The trail leaves the last village, and climbs through larches. '.repeat(4)}</p>`.repeat(3);

export function createArticlePage(content = ''): string {
    return `<html lang="en"><title>Nine days on the high route</title>
        <meta property="og:site_name" content="Field Notes"><meta name="author" content="Ada Moreno">
        <nav><a href="/">Home</a></nav>
        <article><h1>Nine days on the high route</h1>${PARAGRAPHS}${content}</article>
        <aside class="related"><a href="/next">Recommended for you</a></aside>`;
}

export const ARTICLE_PAGES = {
    'a plain page': createArticlePage(),
    'a page that enforces Trusted Types and allows no policy': `<meta http-equiv="Content-Security-Policy"
        content="default-src 'none'; require-trusted-types-for 'script'; trusted-types 'none'">
        ${createArticlePage('<img><noscript><img src="/photo.png"></noscript>')}`,
    'a page with elements named "title" and "body"': createArticlePage('<img name="title"><img name="body">'),
    'a page that declares its own globals': createArticlePage(
        '<script>function Text() {} function Node() {} const CSS = 1, URL = 1</script>',
    ),
};

export const PAGES_WITHOUT_ARTICLE = {
    'an empty page': '',
    'a sign-in form': '<h1>Sign in</h1><form><p>Enter your email address.</p><input></form>',
    'a list of links': '<li><a href="/post">A headline about the high route</a></li>'.repeat(50),
    'an article over 2 MB': createArticlePage(`<p>${'long '.repeat(400_000)}</p>`),
};

export const ACTIVE_CONTENT = `<p onclick="run()" style="color: red">Text <a href="javascript:run()">link</a>
    <img src="/missing.png" onerror="void 0"><svg onload="void 0"></svg></p>
    <script>void 0</script><form><input></form><iframe></iframe>`;
export const ACTIVE_CONTENT_PATTERN = /onclick|onerror|onload|style=|javascript:|<(script|svg|form|input|iframe)/;

const RUN = 'window.hasRun=true';
const HOSTILE_TEXT = `"></title></h1><img src=x onerror=${RUN}><script>${RUN}</script>`;

/** Every URL is relative, so that a request that got through would reach only the fixture server. */
export const FORGED_ARTICLES: Record<string, Partial<Article>> = {
    scripts: { html: `<script>${RUN}</script><svg><script>${RUN}</script></svg>` },
    'event handlers': { html: `<img src="x" onerror="${RUN}"><details open ontoggle=${RUN}>` },
    forms: { html: '<form action="/submit"><input type="password" autofocus><button>Sign in</button></form>' },
    frames: { html: '<iframe srcdoc="Text"></iframe><object data="/1"></object><embed src="/1">' },
    media: { html: '<video src="/tone.wav" autoplay></video><audio src="/tone.wav" autoplay></audio>' },
    'a base URL': { html: '<base href="/other/">' },
    'a refresh': { html: '<meta http-equiv="refresh" content="0;/a"><META/http-equiv=refresh content=0;/a>' },
    'another policy': { html: '</main></body><head><meta name="referrer" content="unsafe-url">' },
    styles: { html: '<style>html{filter:none}</style><link rel="stylesheet" href="/a"><html style="filter:none">' },
    'tags inside attributes': { html: `<noscript><p title="</noscript><img src=x onerror=${RUN}>">` },
    'overlapping quotes': { html: `<a title="<a title=" id="><meta http-equiv=refresh content=0;/a>">` },
    'hostile metadata': { title: HOSTILE_TEXT, siteName: HOSTILE_TEXT, byline: HOSTILE_TEXT, language: HOSTILE_TEXT },
};

export const SCRIPT_LINK = `<a href="javascript:void(${RUN})">Link</a>`;

export const DOCUMENT_STATE_EXPRESSION = `({
    hasRun: 'hasRun' in window,
    basePath: new URL(document.baseURI).pathname,
    headElementCount: document.head.childElementCount,
    activeElementCount: document.querySelectorAll(
        'script, form, input, button, iframe, object, embed, video, audio, link, body base, body meta, body style,' +
        '[style], [onerror], [ontoggle]').length,
})`;
export const INERT_DOCUMENT_STATE = {
    hasRun: false,
    basePath: '/notes/route',
    headElementCount: 8,
    activeElementCount: 0,
};

export const RED_IMAGE = `<img src="data:image/svg+xml,${encodeURIComponent(
    '<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="300"><rect width="100%" height="100%" fill="red"/></svg>',
)}">`;

export const WIDE_CONTENT = `${RED_IMAGE}<p>${'w'.repeat(300)}</p><pre>${'w'.repeat(300)}</pre>
    <table><tbody><tr>${'<td>Column</td>'.repeat(40)}</tr></tbody></table>`;
export const OVERFLOW_WIDTH_EXPRESSION = 'document.documentElement.scrollWidth - document.documentElement.clientWidth';

/** Returns the URL under which `server` serves the reader document. */
export function addReaderDocument(
    server: FixtureServer,
    fields: Partial<Article>,
    appearance: Partial<ReaderAppearance> = {},
): string {
    const html = createReaderDocument({
        article: createArticle(fields),
        url: new URL('/notes/route', server.addDocument('')).href,
        colors: getColors('light', 'blue'),
        textSize: 18,
        isGrayscale: false,
        ...appearance,
    });
    return server.addDocument(html);
}
