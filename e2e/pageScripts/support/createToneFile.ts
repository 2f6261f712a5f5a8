const SAMPLE_RATE_HZ = 8000;
const TONE_FREQUENCY_HZ = 440;
const HEADER_LENGTH = 44;

/** Returns a sine tone as a mono 8-bit WAV file. */
export function createToneFile(durationSec: number): Buffer {
    const samples = Uint8Array.from(
        { length: durationSec * SAMPLE_RATE_HZ },
        (_, index) => 128 + 32 * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE_HZ),
    );
    const header = Buffer.alloc(HEADER_LENGTH);
    header.write('RIFF', 0);
    header.writeUInt32LE(HEADER_LENGTH - 8 + samples.length, 4);
    header.write('WAVEfmt ', 8);
    header.writeUInt32LE(16, 16); // Format chunk length
    header.writeUInt16LE(1, 20); // PCM
    header.writeUInt16LE(1, 22); // Channel count
    header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
    header.writeUInt32LE(SAMPLE_RATE_HZ, 28); // Bytes per second
    header.writeUInt16LE(1, 32); // Bytes per frame
    header.writeUInt16LE(8, 34); // Bits per sample
    header.write('data', 36);
    header.writeUInt32LE(samples.length, 40);
    return Buffer.concat([header, samples]);
}
