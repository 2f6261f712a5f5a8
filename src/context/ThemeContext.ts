import { createContext } from 'react';
import { getColors, type Colors, type ColorScheme } from '../theme/colors';

export const ThemeContext = createContext<{ scheme: ColorScheme; colors: Colors }>({
    scheme: 'light',
    colors: getColors('light', 'blue'),
});
