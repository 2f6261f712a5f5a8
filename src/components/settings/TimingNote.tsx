import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface TimingNoteProps {
    text: string | undefined;
    style?: StyleProp<ViewStyle>;
}

/** Says when strict mode lets a control's change apply. Renders nothing without `text`. */
export function TimingNote({ text, style }: TimingNoteProps) {
    if (text === undefined) {
        return null;
    }
    return (
        <View style={[styles.note, style]}>
            <Icon icon={Lock} size={14} color="textSecondary" />
            <AppText variant="caption" color="textSecondary" style={layout.fill}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
