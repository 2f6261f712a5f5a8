import type { Storage } from '../../storage/createStorage';
import { sessionEntry, warningKeysEntry } from '../../storage/sessionEntries';
import type { StateChange } from '../../tracking/runtimeState';
import type { Dispatch } from '../runtime';

// `activeSec` and `scrolledScreenCount` change constantly, so they are written only with the checkpoint.
const IMMEDIATE_FIELDS = ['alertedAt', 'isTimerHidden', 'scrollStopScope'] as const;

/** Keeps the session and the shown warnings across a restart. */
export function createSessionPersistence(storage: Storage) {
    let isLoaded = false;

    function loadSession(dispatch: Dispatch): Promise<void> {
        return storage.loadWithRetry(async () => {
            const [session, warningKeys] = await storage.readValues([sessionEntry, warningKeysEntry]);
            dispatch({ type: 'sessionLoaded', session, warningKeys });
            isLoaded = true;
        });
    }

    function writeChanges({ previous, state: { session, usage, banners, time } }: StateChange) {
        const isSessionDue =
            usage.savedCheckpoint !== previous.usage.savedCheckpoint ||
            IMMEDIATE_FIELDS.some(field => session[field] !== previous.session[field]);
        if (isLoaded && isSessionDue && session.state !== 'idle') {
            storage.writeValue(sessionEntry, { ...session, pausedAt: session.pausedAt ?? time });
        }
        if (isLoaded && banners.warningKeys !== previous.banners.warningKeys) {
            storage.writeValue(warningKeysEntry, banners.warningKeys);
        }
    }

    return { loadSession, writeChanges };
}
