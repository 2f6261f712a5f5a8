import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/usePreferences';
import { useRuntimeState } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { formatLastBackup } from '../../utils/backupText';
import { Dialog } from '../Dialog';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { BackupDialog } from './BackupDialog';
import { BackupRow } from './BackupRow';

export function DataSection() {
    const { backup, dataClearing } = useServices();
    const navigation = useAppNavigation();
    const isStrictModeEnabled = useSetting('isStrictModeEnabled');
    const lastBackupDate = useSetting('lastBackupDate');
    const today = useRuntimeState(state => state.calendar.date);
    const isBackupRunning = useStore(backup.store, status => status.kind === 'running');
    const [openDialog, setOpenDialog] = useState<'browsingData' | 'usageHistory' | null>(null);

    const dialogs = {
        browsingData: {
            icon: Eraser,
            title: 'Clear browsing data?',
            message:
                'This closes your tabs and deletes visited pages, cookies, cache and site storage, so sites will sign you out. Bookmarks, limits and usage history stay.',
        },
        usageHistory: {
            icon: Trash,
            title: 'Clear usage history?',
            message: isStrictModeEnabled
                ? 'This deletes the time recorded before today, for good. Strict mode is on, so today’s usage is kept.'
                : 'This deletes all recorded time, for good. Today’s limits start over.',
        },
    };

    function clearData() {
        setOpenDialog(null);
        void (openDialog === 'browsingData' ? dataClearing.clearBrowsingData() : dataClearing.clearUsageHistory());
    }

    return (
        <Section title="Your data">
            <RowGroup>
                <BackupRow
                    operation="save"
                    icon={Download}
                    title="Save a backup"
                    description={formatLastBackup(lastBackupDate, today)}
                    onPress={backup.saveBackup}
                />
                <BackupRow
                    operation="restore"
                    icon={Upload}
                    title="Restore a backup"
                    description="From this phone or an old one"
                    onPress={backup.openBackup}
                />
                <BackupRow
                    operation="export"
                    icon={FileSpreadsheet}
                    title="Export usage"
                    description="Each day and site, for a spreadsheet"
                    onPress={backup.exportUsage}
                />
                <Row
                    icon={Eraser}
                    title="Clear browsing data"
                    description="Tabs, cookies and cache"
                    isDisabled={isBackupRunning}
                    onPress={() => setOpenDialog('browsingData')}
                />
                <Row
                    icon={Trash}
                    iconColor="danger"
                    title="Clear usage history"
                    description="The time behind your reports"
                    isDisabled={isBackupRunning}
                    onPress={() => setOpenDialog('usageHistory')}
                />
                <Row
                    icon={Info}
                    title="About"
                    description="Version and privacy"
                    onPress={() => navigation.navigate('About')}
                />
            </RowGroup>
            <BackupDialog />
            {openDialog && (
                <Dialog
                    {...dialogs[openDialog]}
                    isDestructive
                    confirmLabel="Clear"
                    onConfirm={clearData}
                    onCancel={() => setOpenDialog(null)}
                />
            )}
        </Section>
    );
}
