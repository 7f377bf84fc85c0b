export { ThemeContext, themedStyles, useRoles, useTextScale } from './hooks';
export { GUTTER, RADIUS, TARGET, themes } from './themes';
export { FONT_FILES, REGULAR, STRONG, TEXT_STYLES } from './type';
