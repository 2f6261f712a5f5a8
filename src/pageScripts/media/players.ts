import { DOMException, Math, Set } from '../globals';
import { createLastAudibleTracker } from './lastAudible';

/** A media element or an AudioContext. */
export interface Player {
    isPlaying(): boolean;
    isAudible(): boolean;
    /** Returns how far the player's own clock has advanced since the previous call. */
    readProgressMs(): number;
    pausePlayback(): void;
    resumePlayback(): void;
}

export interface PlaybackSample {
    isAudible: boolean;
    /** Audible time since the previous sample. */
    playedMs: number;
}

const activePlayers = new Set<Player>();
const lastAudiblePlayers = createLastAudibleTracker<Player>();
let audiblePlayers: Player[] = [];
let isSuspended = false;
let changeListener: (() => void) | null = null;

export function observePlayers(onChange: () => void): void {
    changeListener = onChange;
}

export function handlePlayerChange(player: Player): void {
    if (player.isPlaying()) {
        activePlayers.add(player);
        if (isSuspended) {
            player.pausePlayback();
        }
    }
    changeListener?.();
}

export function hasActivePlayers(): boolean {
    return activePlayers.size > 0;
}

/** Measures by the players' clocks, which unlike the system clock do not advance while the process is frozen. */
export function samplePlayback(): PlaybackSample {
    let playedMs = 0;
    for (const player of activePlayers) {
        const progressMs = player.readProgressMs();
        if (audiblePlayers.includes(player)) {
            playedMs = Math.max(playedMs, progressMs);
        }
        if (!player.isPlaying()) {
            activePlayers.delete(player);
        }
    }
    audiblePlayers = isSuspended ? [] : [...activePlayers].filter(player => player.isAudible());
    lastAudiblePlayers.recordAudible(audiblePlayers);
    return { isAudible: audiblePlayers.length > 0, playedMs };
}

export function isMediaSuspended(): boolean {
    return isSuspended;
}

export function setMediaSuspended(shouldSuspend: boolean): void {
    isSuspended = shouldSuspend;
    if (isSuspended) {
        pauseMedia();
    }
}

/** Pages already handle this error, because the autoplay policy rejects with it. */
export function createSuspensionError(): DOMException {
    return new DOMException('Media playback is suspended.', 'NotAllowedError');
}

export function pauseMedia(): void {
    activePlayers.forEach(player => player.pausePlayback());
}

export function resumeMedia(): void {
    if (!isSuspended) {
        lastAudiblePlayers.getLastAudible().forEach(player => player.resumePlayback());
    }
}
