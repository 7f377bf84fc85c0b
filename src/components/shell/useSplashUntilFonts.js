import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useFonts } from '../../device';
import { FONT_FILES } from '../../theme';

/** For whatever is drawn first: loads the fonts, and then lifts the splash. Gives whether text can be drawn. */
export function useSplashUntilFonts() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  // A browser downloads the fonts, and cached scores never wait for the network.
  const isReady = hasFonts || Boolean(fontError) || Platform.OS === 'web';
  useEffect(() => void (isReady && hideAsync()), [isReady]);
  return isReady;
}
