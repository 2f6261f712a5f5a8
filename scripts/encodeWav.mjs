const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

function encodeChunk(id, body) {
    const size = Buffer.alloc(4);
    size.writeUInt32LE(body.length);
    return Buffer.concat([Buffer.from(id), size, body]);
}

/** Encodes `samples`, each from -1 to 1, as 16-bit mono PCM. */
export function encodeWav(samples, sampleRateHz) {
    const format = Buffer.alloc(16);
    format.writeUInt16LE(1, 0); // Linear PCM.
    format.writeUInt16LE(1, 2); // Channel count.
    format.writeUInt32LE(sampleRateHz, 4);
    format.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 8);
    format.writeUInt16LE(BYTES_PER_SAMPLE, 12);
    format.writeUInt16LE(BYTES_PER_SAMPLE * 8, 14);

    const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
    samples.forEach((sample, index) => {
        data.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), index * BYTES_PER_SAMPLE);
    });

    const chunks = [Buffer.from('WAVE'), encodeChunk('fmt ', format), encodeChunk('data', data)];
    return encodeChunk('RIFF', Buffer.concat(chunks));
}
