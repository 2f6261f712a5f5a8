import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { getColors, type Colors, type ColorScheme } from '../theme/colors';
import { useSetting } from './usePreferences';

export function useAppColorScheme(): ColorScheme {
    const themeMode = useSetting('themeMode');
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    return themeMode === 'system' ? systemScheme : themeMode;
}

export function useColors(): Colors {
    const scheme = useAppColorScheme();
    const accentColor = useSetting('accentColor');
    return useMemo(() => getColors(scheme, accentColor), [scheme, accentColor]);
}
