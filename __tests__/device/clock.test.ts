import { createPhoneClock } from '../../src/device/clock';

function setSystemTimeZone(timeZone: string) {
    jest.restoreAllMocks();
    const formatter = new Intl.DateTimeFormat('en-US', { timeZone });
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => formatter);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('returns the system time in epoch milliseconds', () => {
    jest.setSystemTime(1_800_000_000_000);

    expect(createPhoneClock().getTime()).toBe(1_800_000_000_000);
});

it('returns the new time zone after a change', () => {
    setSystemTimeZone('America/New_York');
    const clock = createPhoneClock();
    clock.getTimeZone();

    setSystemTimeZone('Asia/Tokyo');

    expect(clock.getTimeZone()).toBe('Asia/Tokyo');
});

it.each([
    { elapsedMs: 999, callCount: 0 },
    { elapsedMs: 1000, callCount: 1 },
])('calls a 1000 ms timeout $callCount times after $elapsedMs ms', ({ elapsedMs, callCount }) => {
    const callback = jest.fn();
    createPhoneClock().scheduleTimeout(callback, 1000);

    jest.advanceTimersByTime(elapsedMs);

    expect(callback).toHaveBeenCalledTimes(callCount);
});

it('does not call a canceled timeout', () => {
    const callback = jest.fn();
    const cancelTimeout = createPhoneClock().scheduleTimeout(callback, 1000);

    cancelTimeout();
    jest.advanceTimersByTime(1000);

    expect(callback).not.toHaveBeenCalled();
});
