import { useContext } from 'react';
import { configureFonts } from 'react-native-paper';
// Paper's Babel plugin cannot find these two by name, and would then bundle all of Paper.
import { MD3DarkTheme } from 'react-native-paper/lib/module/styles/themes/v3/DarkTheme';
import { MD3LightTheme } from 'react-native-paper/lib/module/styles/themes/v3/LightTheme';
import { ThemeContext } from './hooks';
import { themes } from './themes';
import { REGULAR, STRONG } from './type';

// Each weight is its own font file, so none asks the system to embolden it.
const face = (fontFamily) => ({ fontFamily, fontWeight: 'normal', letterSpacing: 0 });
const fonts = configureFonts({ config: face(REGULAR) });
for (const variant of ['titleLarge', 'titleMedium', 'headlineSmall'])
  Object.assign(fonts[variant], face(STRONG));
fonts.labelLarge = { ...fonts.labelLarge, ...face(STRONG), fontSize: 16 };
fonts.bodyMedium = { ...fonts.bodyMedium, fontSize: 15 };

function createTheme(base, { roles }, { roles: opposite }) {
  const elevation = Object.fromEntries(
    Object.keys(base.colors.elevation).map((level) => [level, roles.surface]),
  );
  return {
    ...base,
    roundness: 3,
    fonts,
    // Paper's names for the same roles.
    colors: {
      ...base.colors,
      primary: roles.primary,
      onPrimary: roles.onPrimary,
      background: roles.background,
      surface: roles.surface,
      surfaceVariant: roles.primarySoft,
      onSurface: roles.text,
      onSurfaceVariant: roles.muted,
      outline: roles.outline,
      outlineVariant: roles.divider,
      error: roles.danger,
      inverseSurface: opposite.pressed,
      inverseOnSurface: opposite.text,
      inversePrimary: opposite.primary,
      backdrop: 'rgba(0, 0, 0, 0.6)',
      elevation: { ...elevation, level0: 'transparent' },
    },
  };
}

const light = createTheme(MD3LightTheme, themes.light, themes.dark);
const dark = createTheme(MD3DarkTheme, themes.dark, themes.light);

export const usePaperTheme = () => (useContext(ThemeContext).dark ? dark : light);
