import { StyleSheet, View } from 'react-native';
import { scoringSide } from '../../../contract';
import { Text, useWording } from '../../components/common';
import { minuteMark } from '../../i18n';
import { KickMark } from './EventMark';
import { scorersOf } from './events';

/** Under the score: one side's scorers, and its kicks in a shoot-out. */
export function SideSummary({ detail, side, isStacked }) {
  const { t, side: nameOf } = useWording();
  const kicks = detail.shootout?.filter((kick) => scoringSide(detail.match, kick) === side) ?? [];
  const alignment = isStacked ? 'centred' : side;
  const timeOf = (goal) =>
    goal.type === 'GOAL' ? minuteMark(goal) : `${minuteMark(goal)} (${t(`timeline.marks.${goal.type}`)})`;
  const outcomes = kicks.map(({ scored }) => t(scored ? 'timeline.scored' : 'timeline.missed')).join(', ');
  return (
    <View testID={`scorers-${side}`} style={!isStacked && styles.half}>
      {scorersOf(detail, side).map((goals) => (
        <Text key={goals[0].id} testID="goalscorer" variant="caption" style={texts[alignment]}>
          {`${goals[0].playerName ?? t('match.unknownScorer')} ${goals.map(timeOf).join(', ')}`}
        </Text>
      ))}
      {kicks.length > 0 && (
        <View
          accessible
          aria-label={t('timeline.kicks', { team: nameOf(detail.match, side), kicks: outcomes })}
          style={[styles.kicks, styles[alignment]]}
        >
          {kicks.map(({ scored }, index) => (
            <KickMark key={index} scored={scored} size={16} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  kicks: { flexDirection: 'row', flexWrap: 'wrap', gap: 3, marginTop: 'auto', paddingTop: 4 },
  away: { justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
});

const texts = StyleSheet.create({ away: { textAlign: 'right' }, centred: { textAlign: 'center' } });
