import { SECOND_MS } from '../constants/time';
import type { CancelTimeout, Clock, Store } from '../types/device';
import type { StoredEntries } from '../types/storage';
import type { RunStoreOperation } from './storeQueue';

export const RETRY_INTERVAL_MS = 30 * SECOND_MS;
// The interval of the checkpoints, so that while time is counted a delayed write needs no batch of its own.
const MAX_EARLY_WRITE_MS = 5 * SECOND_MS;

/** Called only when its batch is written, so a value that is replaced before then is never serialized. */
type SerializeValue = () => string;

interface DelayedWrite {
    serializeValue: SerializeValue;
    dueAt: number;
    cancelTimeout: CancelTimeout;
}

export interface Transaction {
    texts: StoredEntries;
    /** Runs after `texts` have been written, and before any later store operation. */
    onCommit?(): void;
}

/** Writes that become due in the same task share one atomic `setMany`, and stay together until it succeeds. */
export function createBatchWriter(
    runOperation: RunStoreOperation,
    clock: Clock,
    onWriteResult: (isFailing: boolean) => void,
) {
    const dueWrites = new Map<string, SerializeValue>();
    const delayedWrites = new Map<string, DelayedWrite>();
    let queuedFlush: Promise<void> | null = null;
    let cancelRetry: CancelTimeout | null = null;

    async function writeBatch(store: Store) {
        queuedFlush = null;
        const batch = [...dueWrites];
        if (batch.length > 0) {
            await store.setMany(Object.fromEntries(batch.map(([key, serializeValue]) => [key, serializeValue()])));
        }
        for (const [key, serializeValue] of batch) {
            if (dueWrites.get(key) === serializeValue) {
                dueWrites.delete(key);
            }
        }
    }

    /** Calls made before the batch starts share one write. */
    function flushDueWrites(): Promise<void> {
        queuedFlush ??= runFlush();
        return queuedFlush;
    }

    async function runFlush() {
        const [result] = await Promise.allSettled([runOperation(writeBatch)]);
        // writeBatch has not run if the store could not be opened.
        queuedFlush = null;
        const isFailing = result.status === 'rejected';
        cancelRetry?.();
        cancelRetry = isFailing ? clock.scheduleTimeout(flushDueWrites, RETRY_INTERVAL_MS) : null;
        onWriteResult(isFailing);
        // queueWrite starts no flush while a retry is in flight.
        if (!isFailing && dueWrites.size > 0) {
            await flushDueWrites();
        }
    }

    function cancelDelayedWrite(key: string) {
        delayedWrites.get(key)?.cancelTimeout();
        delayedWrites.delete(key);
    }

    function markWriteDue(key: string, serializeValue: SerializeValue) {
        cancelDelayedWrite(key);
        dueWrites.set(key, serializeValue);
    }

    function markDelayedWritesDue(latestDueAt: number) {
        delayedWrites.forEach(({ serializeValue, dueAt }, key) => {
            if (dueAt <= latestDueAt) {
                markWriteDue(key, serializeValue);
            }
        });
    }

    function queueWrite(key: string, serializeValue: SerializeValue) {
        markWriteDue(key, serializeValue);
        markDelayedWritesDue(clock.getTime() + MAX_EARLY_WRITE_MS);
        if (!cancelRetry) {
            void flushDueWrites();
        }
    }

    /** Replacing a delayed write keeps its deadline, unless the new one is earlier. */
    function queueDelayedWrite(key: string, serializeValue: SerializeValue, delayMs: number) {
        const dueAt = clock.getTime() + delayMs;
        if (dueAt < (delayedWrites.get(key)?.dueAt ?? dueAt)) {
            cancelDelayedWrite(key);
        }
        const write = delayedWrites.get(key) ?? {
            serializeValue,
            dueAt,
            cancelTimeout: clock.scheduleTimeout((): void => queueWrite(key, write.serializeValue), delayMs),
        };
        write.serializeValue = serializeValue;
        delayedWrites.set(key, write);
    }

    function flushPendingWrites(): Promise<void> {
        markDelayedWritesDue(Infinity);
        return flushDueWrites();
    }

    function discardWrites(isMatchingKey: (key: string) => boolean) {
        for (const key of [...dueWrites.keys(), ...delayedWrites.keys()].filter(isMatchingKey)) {
            cancelDelayedWrite(key);
            dueWrites.delete(key);
        }
    }

    /** One atomic write that follows the due ones and is never retried. On rejection none of it has been written. */
    function writeTransaction(createTransaction: () => Transaction): Promise<void> {
        return runOperation(async store => {
            await writeBatch(store);
            const { texts, onCommit } = createTransaction();
            await store.setMany(texts);
            // A write that was queued meanwhile derives from a value that has now been replaced.
            discardWrites(key => key in texts);
            onCommit?.();
        });
    }

    return {
        queueWrite,
        queueDelayedWrite,
        flushDueWrites,
        flushPendingWrites,
        discardWrites,
        writeTransaction,
        getDueText: (key: string) => dueWrites.get(key)?.(),
    };
}
