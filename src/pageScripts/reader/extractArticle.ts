import { isProbablyReaderable, Readability } from '@mozilla/readability';
import DOMPurify from 'dompurify';
import { ARTICLE_ATTRIBUTES, ARTICLE_TAGS } from '../../constants/reader';
import type { Article } from '../../types/reader';
import { nativeDocument } from '../dom/nativeMembers';
import { getComputedStyle } from '../globals';

/** Readability's default of 140 characters rejects articles with short paragraphs, and many in Chinese or Japanese. */
const MIN_PARAGRAPH_LENGTH = 80;

/** Chinese and Japanese have no spaces, and about two characters per word. */
const UNSPACED_WORD = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]{1,2}/gu;
const WORD = /[\p{L}\p{N}]\S*/gu;

export function extractArticle(): Article | null {
    // `parse` alone returns content for almost any page, a list of links included.
    if (!DOMPurify.isSupported || !isProbablyReaderable(document, { minContentLength: MIN_PARAGRAPH_LENGTH })) {
        return null;
    }
    const clone = document.cloneNode(true) as Document;
    const result = new Readability(clone, { serializer: node => node as Element }).parse();
    if (!result?.content) {
        return null;
    }
    sanitizeElement(result.content);
    const direction = result.dir ?? getComputedStyle(nativeDocument.body).direction;
    return {
        title: result.title || nativeDocument.title,
        siteName: result.siteName || location.hostname.replace(/^www\./, ''),
        byline: result.byline ?? '',
        language: result.lang ?? '',
        direction: direction.toLowerCase() === 'rtl' ? 'rtl' : 'ltr',
        html: result.content.innerHTML,
        wordCount: countWords(result.content.textContent),
    };
}

/** Works in place, because a page that enforces Trusted Types can forbid parsing an HTML string. */
function sanitizeElement(element: Element): void {
    DOMPurify.sanitize(element, {
        IN_PLACE: true,
        TRUSTED_TYPES_POLICY: null,
        ALLOWED_TAGS: ARTICLE_TAGS,
        ALLOWED_ATTR: ARTICLE_ATTRIBUTES,
        ALLOW_ARIA_ATTR: false,
        ALLOW_DATA_ATTR: false,
    });
}

function countWords(text: string): number {
    return text.replace(UNSPACED_WORD, ' $& ').match(WORD)?.length ?? 0;
}
