import { useContext } from 'react';
import { ThemeContext } from '../context/ThemeContext';
import type { Colors, ColorScheme } from '../theme/colors';

export function useAppColorScheme(): ColorScheme {
    return useContext(ThemeContext).scheme;
}

export function useColors(): Colors {
    return useContext(ThemeContext).colors;
}
