// Only Feather's font and its map: the library's component is three deep, and each instance waits for the font.
export { default as GLYPHS } from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';

export const FONT_FILES = {
  Barlow: require('@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf'),
  BarlowSemiBold: require('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf'),
  feather: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf'),
};

export const REGULAR = 'Barlow';
export const STRONG = 'BarlowSemiBold';
export const ICONS = 'feather';

const style = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });
const figures = (...size) => ({ ...style(...size), fontVariant: ['tabular-nums'] });

export const TEXT_STYLES = {
  display: figures(STRONG, 36, 42),
  score: figures(STRONG, 24, 28),
  headline: style(STRONG, 23, 28),
  title: style(STRONG, 17, 22),
  body: style(REGULAR, 16, 22),
  name: style(REGULAR, 15, 18),
  label: style(STRONG, 14, 18),
  figure: figures(REGULAR, 14, 18),
  caption: style(REGULAR, 13, 17),
};
