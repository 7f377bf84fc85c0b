import { View } from 'react-native';
import { useSystemScheme } from '../../device';
import { i18n } from '../../i18n';
import { ThemeContext, themedStyles, themes } from '../../theme';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { useSplashUntilFonts } from './useSplashUntilFonts';

function Apology({ onRetry }) {
  const styles = useStyles();
  if (!useSplashUntilFonts()) return null;
  return (
    <View role="alert" style={styles.page}>
      <Text role="heading" variant="headline">
        {i18n.t('feed.crashed.title')}
      </Text>
      <Text>{i18n.t('feed.crashed.body')}</Text>
      <Button title={i18n.t('common.retry')} onPress={onRetry} />
    </View>
  );
}

/** Shown in place of the whole app, and so drawn with no store. */
export const FailureScreen = (props) => (
  <ThemeContext value={themes[useSystemScheme()]}>
    <Apology {...props} />
  </ThemeContext>
);

const useStyles = themedStyles((roles) => ({
  page: { flex: 1, justifyContent: 'center', gap: 16, padding: 24, backgroundColor: roles.background },
}));
