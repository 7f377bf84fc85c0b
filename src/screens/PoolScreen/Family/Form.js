import { TextInput, View } from 'react-native';
import { Button, Text, useWording } from '../../../components/common';
import { GUTTER, RADIUS, TARGET, TEXT_STYLES, themedStyles } from '../../../theme';

/** One labelled field with its error, and the buttons that submit or leave it. Other props go to the field. */
export function Form({ label, hint, error, action, onSubmit, onClose, ...field }) {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <View style={styles.form}>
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
      <View style={styles.buttons}>
        <Button kind="plain" title={t('common.cancel')} onPress={onClose} />
        <Button title={action} onPress={onSubmit} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  form: { padding: GUTTER, gap: 8, backgroundColor: roles.surface },
  field: {
    ...TEXT_STYLES.body,
    minHeight: TARGET,
    padding: 10,
    color: roles.text,
    borderWidth: 1,
    borderColor: roles.outline,
    borderRadius: RADIUS,
  },
  tall: { height: 2 * TARGET, textAlignVertical: 'top' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
}));
