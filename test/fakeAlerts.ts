/** Records each call. */
export function createFakeAlerts() {
    const calls = { sounds: [], vibrationCount: 0 };
    return {
        calls,
        playSound(sound) {
            calls.sounds.push(sound);
        },
        vibrateDevice() {
            calls.vibrationCount += 1;
        },
    };
}
