import { TextInput, View } from 'react-native';
import { Button, Text, useWording } from '../../../components/common';
import { GUTTER, RADIUS, TARGET, TEXT_STYLES, themedStyles } from '../../../theme';

/**
 * One labelled field with its error. Other props go to the field. The buttons are above it, since Android does not
 * move them out of the keyboard's way.
 */
export function Form({ label, hint, error, action, onSubmit, onClose, ...field }) {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <View style={styles.form}>
      <View style={styles.buttons}>
        <Button kind="plain" title={t('common.cancel')} onPress={onClose} style={styles.cancel} />
        <Button title={action} onPress={onSubmit} style={styles.submit} />
      </View>
      <Text variant="title">{label}</Text>
      <TextInput
        aria-label={label}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={field.multiline ? undefined : onSubmit}
        style={[styles.field, field.multiline && styles.tall]}
        {...field}
      />
      <Text role={error ? 'alert' : undefined} variant="figure" tone={error ? 'danger' : 'muted'}>
        {error || hint}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  form: { padding: GUTTER, gap: 6, backgroundColor: roles.surface },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  cancel: { paddingHorizontal: 0 },
  submit: { flexShrink: 1 },
  field: {
    ...TEXT_STYLES.body,
    minHeight: TARGET,
    padding: 10,
    color: roles.text,
    borderWidth: 1,
    borderColor: roles.outline,
    borderRadius: RADIUS,
  },
  tall: { height: 66, textAlignVertical: 'top' },
}));
