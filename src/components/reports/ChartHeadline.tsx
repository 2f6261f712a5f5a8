import { View } from 'react-native';
import { formatDuration } from '../../utils/formatting';
import { AppText } from '../AppText';

/** The figure above a chart, which doubles as its touch readout. */
export function ChartHeadline({ seconds, caption }: { seconds: number; caption: string }) {
    return (
        <View>
            <AppText variant="display">{formatDuration(seconds)}</AppText>
            <AppText variant="caption" color="textSecondary">
                {caption}
            </AppText>
        </View>
    );
}
