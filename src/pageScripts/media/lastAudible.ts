import { Map, Math, performance } from '../globals';

/** Sources that fall silent within this time stopped together, such as a video and the AudioContext that it feeds. */
const MAX_STOP_GAP_MS = 2000;

interface LastAudibleTracker<T> {
    /** `sources` are the players or frames that are audible now. */
    recordAudible(sources: T[]): void;
    getLastAudible(): T[];
}

export function createLastAudibleTracker<T>(): LastAudibleTracker<T> {
    const timestampsBySource = new Map<T, number>();
    let previousSources: T[] = [];
    return {
        recordAudible(sources) {
            if (sources.some(source => !previousSources.includes(source))) {
                timestampsBySource.clear();
            }
            sources.forEach(source => timestampsBySource.set(source, performance.now()));
            previousSources = sources;
        },
        getLastAudible() {
            const latestMs = Math.max(...timestampsBySource.values());
            return [...timestampsBySource]
                .filter(([, timestampMs]) => latestMs - timestampMs <= MAX_STOP_GAP_MS)
                .map(([source]) => source);
        },
    };
}
