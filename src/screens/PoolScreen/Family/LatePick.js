import { StyleSheet } from 'react-native';
import { Icon, RowText, Tappable, useWhen, useWording } from '../../../components/common';
import { pickLine } from '../../../i18n/poolWording';
import { TARGET } from '../../../theme';

/** A pick that arrived after kickoff, ticked once the fan lets it count. */
export function LatePick({ pick, onPress }) {
  const wording = useWording();
  const when = useWhen();
  const { isAccepted, sentAt } = pick.late;
  const title = pickLine(pick, wording);
  const times = wording.t('family.lateTimes', {
    kickoff: when(pick.kickoffUtc),
    sent: when(new Date(sentAt).toISOString()),
  });
  return (
    <Tappable
      role="checkbox"
      aria-checked={isAccepted}
      label={`${title}, ${times}`}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={isAccepted ? 'check-square' : 'square'} tone="primary" />
      <RowText title={title} description={times} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TARGET },
});
