const NON_ASCII_CHARACTER = /[\x80-\uffff]/;

/** Latin, Greek and Cyrillic accents, the optional vowel marks of Hebrew and Arabic, and the emoji selector. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\ufe0f]/g;

/** The soft hyphen, zero-width characters and direction controls. */
const FORMAT_CHARACTERS = /[\xad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Letters without a Unicode decomposition. */
const BASE_LETTERS: Record<string, string> = { æ: 'ae', đ: 'd', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss', ς: 'σ' };
/** A literal, because this module also runs in web pages, which can replace `RegExp` and `Object`. */
const VARIANT_LETTERS = /[æđıłøœßς]/g;

/**
 * Removes the differences that a search ignores: case, accents, ligatures, invisible characters, and the styles of
 * quotation marks and dashes. The folded length of a code point does not depend on its neighbors.
 */
export function foldText(text: string): string {
    if (!NON_ASCII_CHARACTER.test(text)) {
        return text.toLowerCase();
    }
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(FORMAT_CHARACTERS, '')
        .replace(/[‘-‛‹›ʼ]/g, "'")
        .replace(/[“-‟«»]/g, '"')
        .replace(/[‐-―−]/g, '-')
        .replace(VARIANT_LETTERS, letter => BASE_LETTERS[letter] ?? letter);
}
