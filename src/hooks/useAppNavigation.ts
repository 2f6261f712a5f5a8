import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RouteParams } from '../types/navigation';

export function useAppNavigation() {
    return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
