import { View } from 'react-native';
import { useColors } from '../hooks/useColors';

export function Divider() {
    const colors = useColors();
    return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
