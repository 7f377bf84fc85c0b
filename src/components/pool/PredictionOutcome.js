import { StyleSheet, View } from 'react-native';
import { pickLine, pickScore } from '../../i18n/poolWording';
import { isSetAside, isSettled, POINTS, verdictOn } from '../../pool';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

/** A prediction's score, and its points with their reason: final ones, or those that the present score would give. */
export function describeOutcome(prediction, wording) {
  const { t } = wording;
  if (isSetAside(prediction))
    return {
      yours: t('pool.yours', { score: pickLine(prediction, wording) }),
      points: t('pool.setAsideTag'),
    };
  const yours = t('pool.yours', { score: pickScore(prediction) });
  const verdict = verdictOn(prediction, prediction.match);
  if (!verdict) return { yours };
  const points = t('pool.points', { count: POINTS[verdict] });
  return {
    yours,
    points: isSettled(prediction)
      ? `${t(`pool.verdicts.${verdict}`)} · ${points}`
      : t('pool.provisional', { points }),
  };
}

export function PredictionOutcome({ prediction }) {
  const { yours, points } = describeOutcome(prediction, useWording());
  const kind = isSetAside(prediction) ? 'warning' : prediction.points > 0 ? 'good' : 'plain';
  return (
    <View style={styles.line}>
      <Text variant="label">{yours}</Text>
      {points && <Tag title={points} kind={kind} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
