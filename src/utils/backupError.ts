import type { BackupFailureReason } from '../types/backup';

export class BackupError extends Error {
    readonly reason: BackupFailureReason;

    constructor(reason: BackupFailureReason) {
        super(`The backup operation failed with reason ${reason}`);
        this.reason = reason;
    }
}

/** Replaces any rejection of `promise` with a BackupError for `reason`. */
export function mapRejection<Value>(promise: Promise<Value>, reason: BackupFailureReason): Promise<Value> {
    return promise.catch(() => Promise.reject(new BackupError(reason)));
}
