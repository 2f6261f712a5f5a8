import { encodeWav } from '../../../scripts/encodeWav.mjs';

const SAMPLE_RATE_HZ = 8000;
const FREQUENCY_HZ = 440;
const AMPLITUDE = 0.25;

/** Returns a sine tone as a WAV file. */
export function createToneFile(durationSec: number): Buffer {
    const samples = Array.from(
        { length: durationSec * SAMPLE_RATE_HZ },
        (_, index) => AMPLITUDE * Math.sin((2 * Math.PI * FREQUENCY_HZ * index) / SAMPLE_RATE_HZ),
    );
    return encodeWav(samples, SAMPLE_RATE_HZ);
}
