/** For requests that the engine may refuse. An unhandled rejection would reach the page's error reporting. */
export function ignoreRejection(promise: Promise<unknown>): void {
    promise.catch(() => undefined);
}
