import type { SessionState } from '../types/usage';

export const IDLE_SESSION: SessionState = {
    state: 'idle',
    startedAt: 0,
    activeSec: 0,
    alertedAt: null,
    alertedActiveSec: 0,
    pausedAt: null,
    isTimerHidden: false,
    confirmedPatterns: [],
    scrolledScreenCount: 0,
    scrollStopCount: 0,
    scrollStopScope: 'none',
};
