import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

const TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 50;

export async function waitForValue(readValue, expectedValue) {
    const deadlineMs = performance.now() + TIMEOUT_MS;
    let value = await readValue();
    while (!isDeepStrictEqual(value, expectedValue) && performance.now() < deadlineMs) {
        await setTimeout(POLL_INTERVAL_MS);
        value = await readValue();
    }
    assert.deepEqual(value, expectedValue);
}
