import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { layout } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string | undefined }) {
    useAnnouncement(message);
    if (message === undefined) {
        return null;
    }
    return (
        <View role="alert" style={styles.error}>
            <Icon icon={CircleAlert} size={14} color="danger" />
            <AppText variant="caption" color="danger" style={layout.fill}>
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
