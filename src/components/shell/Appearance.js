import { NavigationBar } from 'expo-navigation-bar';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { useSystemScheme } from '../../device';
import { selectLanguage, selectSettings } from '../../redux';
import { FontScaleContext, ThemeContext, themes } from '../../theme';
import { useSplashUntilFonts } from './useSplashUntilFonts';

// The splash stays until the stored theme and scores can be drawn.
preventAutoHideAsync();

/** Gives its children the theme and the fonts, and paints the system's bars to match. */
export function Appearance({ children }) {
  const systemScheme = useSystemScheme();
  const { fontScale } = useWindowDimensions();
  const choice = useSelector((state) => selectSettings(state).theme);
  const language = useSelector(selectLanguage);
  const isDark = choice === 'SYSTEM' ? systemScheme === 'dark' : choice === 'DARK';
  const theme = isDark ? themes.dark : themes.light;
  const isReady = useSplashUntilFonts();

  useEffect(() => void SystemUI.setBackgroundColorAsync(theme.roles.background), [theme]);
  useEffect(() => globalThis.document?.documentElement.setAttribute('lang', language), [language]);

  return (
    <ThemeContext value={theme}>
      <FontScaleContext value={fontScale}>
        <StatusBar style="light" />
        {/* The style names the colour of the buttons, not of the bar. */}
        {Platform.OS === 'android' && <NavigationBar style={isDark ? 'light' : 'dark'} />}
        {isReady && children}
      </FontScaleContext>
    </ThemeContext>
  );
}
