import Eraser from 'lucide-react-native/icons/eraser';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { Dialog } from '../Dialog';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';

export function DataSection() {
    const { dataClearing } = useServices();
    const navigation = useAppNavigation();
    const isStrictModeEnabled = useSetting('isStrictModeEnabled');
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
                <Row
                    icon={Eraser}
                    title="Clear browsing data"
                    description="Tabs, cookies and cache"
                    onPress={() => setOpenDialog('browsingData')}
                />
                <Row
                    icon={Trash}
                    iconColor="danger"
                    title="Clear usage history"
                    description="The time behind your reports"
                    onPress={() => setOpenDialog('usageHistory')}
                />
                <Row
                    icon={Info}
                    title="About"
                    description="Version and privacy"
                    onPress={() => navigation.navigate('About')}
                />
            </RowGroup>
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
