import { createStore } from 'zustand/vanilla';
import { MAX_BACKUP_BYTE_COUNT } from '../../constants/backup';
import { isStrictModeInForce } from '../../tracking/strictMode';
import type { BackupOperation, BackupStatus } from '../../types/backup';
import type { Files, TextFile } from '../../types/files';
import { BackupError, mapRejection } from '../../utils/backupError';
import { reuseIfEqual } from '../../utils/memoize';
import type { NotificationService } from '../notifications';
import type { PreferenceControls } from '../preferences';
import type { SnackbarService } from '../snackbar';
import { createBackupFile } from './createBackupFile';
import { createUsageFile } from './createUsageFile';
import { assertFullyLoaded, type LocalData, type ProgressListener } from './localData';
import { loadBackup, restoreBackup } from './restore';

interface Dependencies extends LocalData {
    files: Files;
    preferences: PreferenceControls;
    notifications: NotificationService;
    snackbar: SnackbarService;
}

const IDLE_STATUS: BackupStatus = { kind: 'idle' };
// Each step is a render.
const PROGRESS_STEP_PERCENTAGE = 5;

function getFailedStatus(operation: BackupOperation, error: unknown): BackupStatus {
    return { kind: 'failed', operation, reason: error instanceof BackupError ? error.reason : 'unknown' };
}

/** Saves, restores and exports, one operation at a time. None of its functions rejects: `store` has the failure. */
export function createBackupControls({ files, preferences, notifications, snackbar, ...data }: Dependencies) {
    const store = createStore<BackupStatus>(() => IDLE_STATUS);
    const setStatus = (status: BackupStatus) => store.setState(status, true);

    async function runOperation(
        operation: BackupOperation,
        runSteps: (onProgress: ProgressListener) => Promise<BackupStatus>,
    ) {
        function reportProgress(fraction: number) {
            const percentage = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENTAGE) * PROGRESS_STEP_PERCENTAGE;
            setStatus(reuseIfEqual(store.getState(), { kind: 'running', operation, percentage }));
        }

        if (store.getState().kind !== 'idle') {
            return;
        }
        reportProgress(0);
        try {
            await data.storage.retryFailedLoads();
            assertFullyLoaded(data);
            data.runtime.dispatch({ type: 'checkpointMergeRequested' });
            setStatus(await runSteps(reportProgress));
        } catch (error) {
            setStatus(getFailedStatus(operation, error));
        }
    }

    function saveFile(file: TextFile): Promise<boolean> {
        return mapRejection(files.saveTextFile(file), 'fileWriteFailure');
    }

    async function saveBackup(onProgress: ProgressListener): Promise<BackupStatus> {
        if (await saveFile(await createBackupFile(data, onProgress))) {
            snackbar.showMessage('Backup saved');
            preferences.updateSettings({ lastBackupDate: data.runtime.getState().calendar.date });
        }
        return IDLE_STATUS;
    }

    async function exportUsage(onProgress: ProgressListener): Promise<BackupStatus> {
        if (await saveFile(await createUsageFile(data, onProgress))) {
            snackbar.showMessage('Usage exported');
        }
        return IDLE_STATUS;
    }

    async function openBackup(onProgress: ProgressListener): Promise<BackupStatus> {
        const result = await mapRejection(files.openTextFile(MAX_BACKUP_BYTE_COUNT), 'fileReadFailure');
        switch (result.kind) {
            case 'canceled':
                return IDLE_STATUS;
            case 'tooLarge':
                throw new BackupError('oversizedFile');
            case 'opened':
                return { kind: 'confirming', backup: await loadBackup(data, result.text, onProgress) };
        }
    }

    async function confirmRestore() {
        const status = store.getState();
        if (status.kind !== 'confirming') {
            return;
        }
        const { backup } = status;
        setStatus({ kind: 'restoring', backup });
        // A new phone lacks the permission. It is requested first, because a page can replace Welcome afterwards.
        if (backup.preferences.settings.notificationsOn && !isStrictModeInForce(data.runtime.getState())) {
            await notifications.requestPermission();
        }
        try {
            await restoreBackup(data, backup);
            snackbar.showMessage('Backup restored');
            setStatus(IDLE_STATUS);
        } catch (error) {
            setStatus(getFailedStatus('restore', error));
        }
    }

    function closeDialog() {
        if (['confirming', 'failed'].includes(store.getState().kind)) {
            setStatus(IDLE_STATUS);
        }
    }

    return {
        store,
        saveBackup: () => runOperation('save', saveBackup),
        exportUsage: () => runOperation('export', exportUsage),
        openBackup: () => runOperation('restore', openBackup),
        confirmRestore,
        closeDialog,
    };
}
