import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar, ThemeProvider } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { noticeDismissed, restorePrediction } from '../../redux';
import { usePaperTheme } from '../../theme';
import { SECOND } from '../../time';
import { useWording } from '../common/useWording';

export function Notice({ notice }) {
  const dispatch = useDispatch();
  const { t } = useWording();
  const paperTheme = usePaperTheme();
  const dismiss = useCallback(() => dispatch(noticeDismissed(notice.id)), [dispatch, notice]);

  const message = t(notice.key, notice.values);
  const undo = notice.undo && {
    label: t('common.undo'),
    onPress: () => dispatch(restorePrediction(notice.undo)),
  };
  // A long message needs time to be read, and an undo time to be found.
  const duration = undo || message.length > 40 ? 9 * SECOND : 2.5 * SECOND;
  return (
    <ThemeProvider theme={paperTheme}>
      <Snackbar
        visible
        duration={duration}
        action={undo}
        onDismiss={dismiss}
        wrapperStyle={[styles.aboveTabs, !undo && styles.passive]}
      >
        {message}
      </Snackbar>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ aboveTabs: { bottom: 60 }, passive: { pointerEvents: 'none' } });
