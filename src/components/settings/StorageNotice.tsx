import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { Storage, StorageStatus } from '../../storage/createStorage';
import { SPACING } from '../../theme/tokens';
import { IconBox } from '../IconBox';
import { PromptCard } from '../PromptCard';

function getNotice(status: StorageStatus, storage: Storage) {
    if (status.isFormatNewer) {
        return {
            title: 'Update Awhile to see your data',
            message: 'It was saved by a newer version and is left untouched. You can browse, but nothing is saved.',
        };
    }
    if (status.isReadFailing) {
        return {
            title: 'Couldn’t read some of your data',
            message: 'It’s still on this phone. To keep it safe, it can’t be edited until it loads.',
            button: { label: 'Retry', icon: RotateCw, onPress: storage.retryFailedLoads },
        };
    }
    if (status.isWriteFailing) {
        return {
            title: 'Changes aren’t being saved',
            message: 'Your phone may be full. Awhile keeps them while it’s open and retries every 30 seconds.',
            button: { label: 'Retry', icon: RotateCw, onPress: storage.flushPendingWrites },
        };
    }
    return null;
}

/** Says what is wrong with storage. Renders nothing while it works. */
export function StorageNotice() {
    const { storage } = useServices();
    const notice = getNotice(useStore(storage.statusStore), storage);
    return (
        notice && (
            <View style={styles.notice}>
                <PromptCard {...notice} illustration={<IconBox icon={TriangleAlert} size={40} color="warningText" />} />
            </View>
        )
    );
}

const styles = StyleSheet.create({
    notice: { marginBottom: SPACING.md },
});
