import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  cardShadow: ViewStyle;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  cardShadow: { boxShadow: '0 4px 12px rgba(0, 51, 102, 0.08)' },
};

export const darkTheme: Theme = { isDark: true, colors: darkColors, cardShadow: {} };

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);
