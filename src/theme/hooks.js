import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themes } from './themes';

export const ThemeContext = createContext(themes.light);
export const FontScaleContext = createContext(1);

export const useRoles = () => useContext(ThemeContext).roles;

/** Makes a hook for a style sheet that depends on the theme. Each theme's sheet is built once. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const roles = useRoles();
    if (!sheets.has(roles)) sheets.set(roles, StyleSheet.create(describe(roles)));
    return sheets.get(roles);
  };
}

/** Past 130%, rows stack what they otherwise put side by side. */
export function useTextScale() {
  const fontScale = useContext(FontScaleContext);
  return { fontScale, isLargeText: fontScale > 1.3 };
}
