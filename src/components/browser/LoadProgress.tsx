import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useActiveTab } from '../../hooks/useTabs';

const MIN_PERCENTAGE = 8;

export function LoadProgress() {
    const colors = useColors();
    const progress = useActiveTab(tab => (tab.isLoading ? tab.progress : null));
    if (progress === null) {
        return null;
    }
    const percentage = Math.max(MIN_PERCENTAGE, Math.round(progress * 100));
    return (
        <View
            accessible
            role="progressbar"
            aria-label="Loading page"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.accent }]}
        />
    );
}

const styles = StyleSheet.create({
    bar: { position: 'absolute', top: -2, left: 0, height: 3 },
});
