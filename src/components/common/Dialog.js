import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { Dialog as PaperDialog, Modal, Portal } from 'react-native-paper';
import { themedStyles } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';
import { useWording } from './useWording';

/** Render it while it should show. With `confirm` (`{title, tone, disabled, onPress}`) it asks; without, it tells. */
export function Dialog({ title, body, confirm, onClose, children }) {
  const { t } = useWording();
  const styles = useStyles();
  // An alert can open another screen from under it.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  function accept() {
    onClose();
    confirm.onPress();
  }
  return (
    <Portal>
      {/* Paper's Dialog is this Modal with no way to label the backdrop. */}
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.closeDialog')}
        contentContainerStyle={styles.dialog}
      >
        <PaperDialog.Title maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </PaperDialog.Title>
        <ScrollView contentContainerStyle={styles.content}>
          {body ? <Text>{body}</Text> : null}
          {children}
        </ScrollView>
        <PaperDialog.Actions style={styles.actions}>
          <Button kind="plain" title={t(confirm ? 'common.cancel' : 'common.close')} onPress={onClose} />
          {confirm && (
            <Button
              kind="plain"
              title={confirm.title}
              tone={confirm.tone}
              disabled={confirm.disabled}
              onPress={accept}
            />
          )}
        </PaperDialog.Actions>
      </Modal>
    </Portal>
  );
}

const useStyles = themedStyles((roles) => ({
  dialog: {
    maxHeight: '90%',
    width: '88%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: 21,
    backgroundColor: roles.surface,
  },
  title: { marginTop: 24, fontSize: 21, lineHeight: 26 },
  content: { paddingHorizontal: 24, gap: 6 },
  actions: { flexWrap: 'wrap', flexGrow: 0, paddingTop: 8, paddingBottom: 8, paddingHorizontal: 12 },
}));
