import { ARTICLE_ATTRIBUTES, ARTICLE_TAGS } from '../constants/reader';

const TAG_NAME = `(?:${ARTICLE_TAGS.join('|')})`;
const ATTRIBUTE = `(?: (?:${ARTICLE_ATTRIBUTES.join('|')})="[^"]*")`;
const DISALLOWED_TAG_START = new RegExp(`<(?!/?${TAG_NAME}${ATTRIBUTE}{0,${ARTICLE_ATTRIBUTES.length}}>)`, 'g');

/**
 * Escapes each `<` that does not start an allowed tag, written exactly as a browser serializes it. The output of the
 * article script keeps all its markup, and any other markup in a forged `html` becomes text. DOMPurify cannot do
 * this, because Hermes has no DOM.
 */
export function escapeDisallowedTags(html: string): string {
    return html.replace(DISALLOWED_TAG_START, '&lt;');
}
