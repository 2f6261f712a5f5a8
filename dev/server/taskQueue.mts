// A CDP call races with the page: it can close, navigate or cancel a request at any time.
const EXPECTED_ERROR_PATTERN =
    /has been closed|is disposed|Invalid InterceptionId|Not attached to an active page|target navigated/;

export function logUnexpectedError(error: unknown): void {
    if (!EXPECTED_ERROR_PATTERN.test(String(error))) {
        console.error('[preview]', error);
    }
}

/** Returns a function that runs tasks one at a time, in order. A failed task does not stop later ones. */
export function createTaskQueue(): (task: () => unknown) => void {
    let lastTask: Promise<unknown> = Promise.resolve();
    return task => {
        lastTask = lastTask.then(task).catch(logUnexpectedError);
    };
}
