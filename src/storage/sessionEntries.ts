import { z } from 'zod';
import { IDLE_SESSION } from '../constants/session';
import type { SessionState } from '../types/usage';
import { createListEntry, type StorageEntry } from './entry';

const countSchema = z.number().min(0).max(Number.MAX_SAFE_INTEGER);

// A tuple, because it is written with every checkpoint.
const sessionRowSchema = z.tuple([
    z.int(),
    countSchema,
    z.int().nullable(),
    countSchema,
    z.int(),
    z.boolean(),
    z.array(z.string()),
    countSchema,
    countSchema,
    z.enum(['none', 'distracting', 'includingAllowed']),
]);

const SESSION_ROW_FIELDS = [
    'startedAt',
    'activeSec',
    'alertedAt',
    'alertedActiveSec',
    'pausedAt',
    'isTimerHidden',
    'confirmedPatterns',
    'scrolledScreenCount',
    'scrollStopCount',
    'scrollStopScope',
] as const;

/** A stored session is paused, so `pausedAt` must not be null. */
export const sessionEntry: StorageEntry<SessionState> = {
    key: 'session',
    defaultValue: IDLE_SESSION,
    decodeValue(json) {
        const row = sessionRowSchema.safeParse(json).data;
        if (!row) {
            return { value: IDLE_SESSION, isIntact: false };
        }
        const fields = Object.fromEntries(SESSION_ROW_FIELDS.map((field, index) => [field, row[index]]));
        return { value: { ...IDLE_SESSION, ...fields, state: 'paused' }, isIntact: true };
    },
    encodeValue: session => SESSION_ROW_FIELDS.map(field => session[field]),
};

export const warningKeysEntry = createListEntry('warningKeys', z.string());
