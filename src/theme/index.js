export { FontScaleContext, ThemeContext, themedStyles, useRoles, useTextScale } from './hooks';
export { usePaperTheme } from './paperThemes';
export { GUTTER, RADIUS, TARGET, themes } from './themes';
export { FONT_FILES, GLYPHS, ICONS, REGULAR, STRONG, TEXT_STYLES } from './type';
