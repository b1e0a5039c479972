import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';

const ThemeContext = createContext(LIGHT_THEME);

/** @param {{preference: 'system' | 'light' | 'dark'}} props */
export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. Each sheet is built once. */
export function createThemedStyles(buildStyles) {
  const sheetsByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_THEME)),
    dark: StyleSheet.create(buildStyles(DARK_THEME)),
  };
  return function useStyles() {
    return sheetsByScheme[useTheme().scheme];
  };
}
