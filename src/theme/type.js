import Feather from '@expo/vector-icons/Feather';

export const FONT_FILES = {
  Barlow: require('@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf'),
  BarlowSemiBold: require('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf'),
  ...Feather.font,
};

export const REGULAR = 'Barlow';
export const STRONG = 'BarlowSemiBold';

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
