/** Body text sizes in CSS pixels, ascending. */
export const READER_TEXT_SIZES = [14, 16, 18, 20, 23, 26, 30, 36];
export const DEFAULT_READER_TEXT_SIZE = 18;

export const MAX_ARTICLE_MESSAGE_LENGTH = 2_000_000;

/** Must contain no element that changes how HTML is tokenized, such as `style`, `textarea` or `svg`. */
export const ARTICLE_TAGS = [
    ...['article', 'aside', 'blockquote', 'br', 'details', 'div', 'hr', 'p', 'pre', 'section', 'summary'],
    ...['address', 'footer', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'header', 'hgroup'],
    ...['dd', 'dl', 'dt', 'li', 'ol', 'ul'],
    ...['figcaption', 'figure', 'img', 'picture', 'source'],
    ...['caption', 'table', 'tbody', 'td', 'tfoot', 'th', 'thead', 'tr'],
    ...['a', 'abbr', 'b', 'bdi', 'bdo', 'cite', 'code', 'del', 'dfn', 'em', 'i', 'ins', 'kbd', 'mark', 'q'],
    ...['rp', 'rt', 'ruby', 's', 'samp', 'small', 'span', 'strong', 'sub', 'sup', 'time', 'u', 'var', 'wbr'],
];

/** `is` has no effect without scripts, and the DOM serializes it even after its removal. */
export const ARTICLE_ATTRIBUTES = [
    ...['dir', 'href', 'id', 'is', 'lang', 'name', 'title'],
    ...['alt', 'height', 'media', 'sizes', 'src', 'srcset', 'type', 'width'],
    ...['colspan', 'open', 'reversed', 'rowspan', 'scope', 'start', 'value'],
];
