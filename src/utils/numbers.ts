export function clampNumber(value: number, minimum: number, maximum: number): number {
    return Math.min(maximum, Math.max(minimum, value));
}

/** The sum to three decimal places, so that floating-point error neither accumulates nor lengthens stored text. */
export function addDecimals(first: number, second: number): number {
    return Math.round((first + second) * 1000) / 1000;
}
