// Synthesizes the reminder sounds as 16-bit mono PCM, which iOS requires of system and notification sounds.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { encodeWav } from './encodeWav.mjs';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../assets/sounds');

const SAMPLE_RATE_HZ = 22_050;

// A ramp at each end of a note prevents a click.
const ATTACK_SEC = 0.006;
const RELEASE_SEC = 0.06;

// A partial is a sine wave at `ratio` times the note's frequency. `decaySec` is its exponential time constant.
const SOUNDS = {
    chime: {
        peakAmplitude: 0.7,
        notes: [
            { frequencyHz: 659.26, startSec: 0, durationSec: 1.7 },
            { frequencyHz: 830.61, startSec: 0.15, durationSec: 1.7 },
            { frequencyHz: 987.77, startSec: 0.3, durationSec: 1.7 },
        ],
        partials: [
            { ratio: 1, gain: 1, decaySec: 0.32 },
            { ratio: 2, gain: 0.18, decaySec: 0.18 },
            { ratio: 4, gain: 0.06, decaySec: 0.06 },
        ],
    },
    bell: {
        peakAmplitude: 0.8,
        notes: [{ frequencyHz: 587.33, startSec: 0, durationSec: 2.6 }],
        partials: [
            { ratio: 1, gain: 1, decaySec: 0.52 },
            { ratio: 1.005, gain: 0.3, decaySec: 0.52 },
            { ratio: 2, gain: 0.4, decaySec: 0.38 },
            { ratio: 2.76, gain: 0.28, decaySec: 0.26 },
            { ratio: 5.4, gain: 0.1, decaySec: 0.09 },
        ],
    },
    beep: {
        peakAmplitude: 0.45,
        notes: [
            { frequencyHz: 880, startSec: 0, durationSec: 0.16 },
            { frequencyHz: 880, startSec: 0.24, durationSec: 0.2 },
        ],
        partials: [
            { ratio: 1, gain: 1, decaySec: 0.8 },
            { ratio: 3, gain: 0.05, decaySec: 0.2 },
        ],
    },
};

function getNoteSample(note, partials, timeSec) {
    const elapsedSec = timeSec - note.startSec;
    const remainingSec = note.durationSec - elapsedSec;
    if (elapsedSec < 0 || remainingSec < 0) {
        return 0;
    }

    let sample = 0;
    for (const { ratio, gain, decaySec } of partials) {
        const phase = 2 * Math.PI * note.frequencyHz * ratio * elapsedSec;
        sample += gain * Math.exp(-elapsedSec / decaySec) * Math.sin(phase);
    }
    return sample * Math.min(1, elapsedSec / ATTACK_SEC, remainingSec / RELEASE_SEC);
}

function synthesizeSamples({ notes, partials, peakAmplitude }) {
    const durationSec = Math.max(...notes.map(note => note.startSec + note.durationSec));
    const samples = Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) =>
        notes.reduce((sum, note) => sum + getNoteSample(note, partials, index / SAMPLE_RATE_HZ), 0),
    );
    const maxAmplitude = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
    return samples.map(sample => (sample / maxAmplitude) * peakAmplitude);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, sound] of Object.entries(SOUNDS)) {
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(synthesizeSamples(sound), SAMPLE_RATE_HZ));
}
