import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../hooks/useServices';
import { FAILURE_MESSAGES, FAILURE_TITLES, formatSavedDate } from '../../utils/backupText';
import { Dialog } from '../Dialog';
import { BackupSummary } from './BackupSummary';

/** Confirms a restore, and reports any failure. All states share one Modal: iOS cannot swap two at once. */
export function BackupDialog() {
    const { store, confirmRestore, closeDialog } = useServices().backup;
    const status = useStore(store);
    const { accent } = useColors();

    // A link from another app can close the screen beneath the dialog.
    useEffect(() => closeDialog, [closeDialog]);

    switch (status.kind) {
        case 'failed':
            return (
                <Dialog
                    icon={TriangleAlert}
                    title={FAILURE_TITLES[status.operation]}
                    message={FAILURE_MESSAGES[status.reason]}
                    confirmLabel="OK"
                    onConfirm={closeDialog}
                />
            );
        case 'confirming':
        case 'restoring': {
            const isRestoring = status.kind === 'restoring';
            return (
                <Dialog
                    icon={Upload}
                    title="Restore this backup?"
                    subtitle={formatSavedDate(status.backup.savedDate)}
                    headerAction={isRestoring && <ActivityIndicator color={accent} />}
                    confirmLabel={isRestoring ? 'Restoring…' : 'Restore'}
                    onConfirm={confirmRestore}
                    onCancel={isRestoring ? undefined : closeDialog}>
                    <BackupSummary backup={status.backup} />
                </Dialog>
            );
        }
        default:
            return null;
    }
}
