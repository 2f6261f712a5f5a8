import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/tokens';
import type { BackupOperation } from '../../types/backup';
import { PROGRESS_LABELS } from '../../utils/backupText';
import { Row } from '../Row';
import { UsageBar } from '../UsageBar';

interface BackupRowProps {
    operation: BackupOperation;
    icon: LucideIcon;
    title: string;
    description: string;
    onPress(): void;
}

/** Shows the progress of `operation` in the row, because on iOS a Modal would be in the way of the file dialog. */
export function BackupRow({ operation, description, ...rowProps }: BackupRowProps) {
    const status = useStore(useServices().backup.store);
    const { accent } = useColors();
    const isRunning = status.kind === 'running' && status.operation === operation;
    const progressLabel = isRunning ? PROGRESS_LABELS[operation] : undefined;
    useAnnouncement(progressLabel);

    return (
        <View>
            <Row
                {...rowProps}
                description={progressLabel ?? description}
                isDisabled={status.kind === 'running' && !isRunning}
            />
            {isRunning && (
                <View
                    accessible
                    role="progressbar"
                    aria-label={progressLabel}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={status.percentage}
                    style={styles.progress}>
                    <UsageBar fraction={status.percentage / 100} color={accent} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: 2 },
});
