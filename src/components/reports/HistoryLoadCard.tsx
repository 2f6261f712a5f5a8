import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { LoadStatus } from '../../hooks/useReports';
import { Card } from '../Card';
import { IconBox } from '../IconBox';
import { PromptCard } from '../PromptCard';

/** Stands in for a report whose days have not loaded. */
export function HistoryLoadCard({ isReadFailing, retryLoad }: Partial<LoadStatus>) {
    const colors = useColors();
    if (isReadFailing && retryLoad) {
        return (
            <PromptCard
                illustration={<IconBox icon={TriangleAlert} size={40} color="warningText" />}
                title="Couldn’t read your history"
                message="It’s still on this phone, and nothing was changed."
                button={{ label: 'Retry', icon: RotateCw, onPress: retryLoad }}
            />
        );
    }
    return (
        <Card style={styles.loading}>
            <ActivityIndicator accessible role="progressbar" aria-label="Loading history" color={colors.accent} />
        </Card>
    );
}

const styles = StyleSheet.create({
    loading: { height: 330, justifyContent: 'center' },
});
