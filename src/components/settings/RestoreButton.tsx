import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';

/** Opens a backup for a BackupDialog on the same screen, and shows the progress in its label. */
export function RestoreButton({ style }: { style?: StyleProp<ViewStyle> }) {
    const { store, openBackup } = useServices().backup;
    const status = useStore(store);
    const label = status.kind === 'running' ? `Reading… ${status.percentage}%` : 'Restore a backup';
    return <Button label={label} variant="plain" onPress={openBackup} style={style} />;
}
