import type { Article, ReaderAppearance } from '../types/reader';
import { escapeHtml } from './escapeHtml';
import { escapeDisallowedTags } from './readerHtml';
import { createReaderStyles } from './readerStyles';

const WORDS_PER_MINUTE = 230;

// A policy cannot stop `<meta http-equiv="refresh">`, so `escapeDisallowedTags` is needed as well.
const CONTENT_SECURITY_POLICY = [
    "default-src 'none'",
    'img-src https: http: data:',
    "style-src 'unsafe-inline'",
    "base-uri 'none'",
    "form-action 'none'",
].join('; ');

interface ReaderDocumentOptions extends ReaderAppearance {
    article: Article;
    /** The URL of the page. A footnote link stays inside the document only if it is loaded under this URL. */
    url: string;
}

export function getReadingMinutes(wordCount: number): number {
    return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
}

/** Returns a complete HTML document that runs nothing and loads only images, whatever `article` contains. */
export function createReaderDocument({ article, url, ...appearance }: ReaderDocumentOptions): string {
    const title = escapeHtml(article.title);
    const siteName = escapeHtml(article.siteName);
    const byline = escapeHtml(article.byline);
    // `<base>` precedes the policy, whose `base-uri` would block it.
    return `<!doctype html>
<html lang="${escapeHtml(article.language)}" dir="${escapeHtml(article.direction)}">
<head>
<meta charset="utf-8">
<base href="${escapeHtml(url)}">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta http-equiv="X-DNS-Prefetch-Control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${createReaderStyles(appearance)}</style>
</head>
<body>
<header>
<p class="site-name"><bdi>${siteName}</bdi></p>
${title && `<h1>${title}</h1>`}
${byline && `<p class="byline"><bdi>${byline}</bdi></p>`}
</header>
<main>${escapeDisallowedTags(article.html)}</main>
</body>
</html>`;
}
