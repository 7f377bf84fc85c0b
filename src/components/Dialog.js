import { ScrollView, StyleSheet } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { Button } from './Button';
import { Text } from './Text';
import { useWording } from './useWording';

/** Render it while it should show. With `confirm` (`{title, tone, onPress}`) it asks; without, it tells. */
export function Dialog({ title, body, confirm, onClose, children }) {
  const { t } = useWording();
  function accept() {
    onClose();
    confirm.onPress();
  }
  return (
    <Portal>
      <PaperDialog visible onDismiss={onClose} style={styles.dialog}>
        <PaperDialog.Title style={styles.title}>{title}</PaperDialog.Title>
        <ScrollView contentContainerStyle={styles.content}>
          {body ? <Text>{body}</Text> : null}
          {children}
        </ScrollView>
        <PaperDialog.Actions style={styles.actions}>
          <Button kind="plain" title={t(confirm ? 'common.cancel' : 'common.close')} onPress={onClose} />
          {confirm && <Button kind="plain" title={confirm.title} tone={confirm.tone} onPress={accept} />}
        </PaperDialog.Actions>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', width: '88%', maxWidth: 420, alignSelf: 'center', marginHorizontal: 0 },
  title: { fontSize: 21, lineHeight: 26 },
  content: { paddingHorizontal: 24, gap: 6 },
  actions: { flexWrap: 'wrap', flexGrow: 0, paddingTop: 8, paddingBottom: 8, paddingHorizontal: 12 },
});
