const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's digits consecutively from 0 to 9, and some of these ranges are adjacent. */
function getDigitValue(digit: string): number {
    const codePoint = digit.codePointAt(0) ?? 0;
    let rangeStart = codePoint;
    while (DECIMAL_DIGIT.test(String.fromCodePoint(rangeStart - 1))) {
        rangeStart--;
    }
    return (codePoint - rangeStart) % 10;
}

/** Replaces the decimal digits of every script in `text` with ASCII digits. */
export function normalizeDigits(text: string): string {
    return Array.from(text, character => (DECIMAL_DIGIT.test(character) ? getDigitValue(character) : character)).join(
        '',
    );
}
