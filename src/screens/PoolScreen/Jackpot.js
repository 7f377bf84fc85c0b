import { StyleSheet, View } from 'react-native';
import { Text, useCalendar, useWhen, useWording } from '../../components/common';

export function Jackpot({ jackpot }) {
  const { t } = useWording();
  const { locale } = useCalendar();
  const when = useWhen();
  return (
    <View style={styles.jackpot}>
      <Text variant="label" tone="muted">
        {[t('pool.jackpot'), jackpot?.sample && t('common.sample')].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="score">
        {jackpot ? `${jackpot.amount.toLocaleString(locale)} ${jackpot.currency}` : '–'}
      </Text>
      <Text variant="caption" tone="muted">
        {jackpot ? t('pool.jackpotUpdated', { when: when(jackpot.updatedAt) }) : t('pool.noJackpot')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  jackpot: { flexGrow: 1, flexShrink: 1, minWidth: 150, flexBasis: 0, justifyContent: 'center' },
});
