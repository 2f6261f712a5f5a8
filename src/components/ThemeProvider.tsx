import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext } from '../context/ThemeContext';
import { useSetting } from '../hooks/usePreferences';
import { getColors } from '../theme/colors';

/** Subscribes to the theme settings once, so that a tick runs no selector for each colored component. */
export function ThemeProvider({ children }: { children: ReactNode }) {
    const themeMode = useSetting('themeMode');
    const accentColor = useSetting('accentColor');
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = themeMode === 'system' ? systemScheme : themeMode;
    const theme = useMemo(() => ({ scheme, colors: getColors(scheme, accentColor) }), [scheme, accentColor]);
    return <ThemeContext value={theme}>{children}</ThemeContext>;
}
