import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { pickLine } from '../../i18n/poolWording';
import { selectSetAside } from '../../redux/pool';
import { GoalSteppers } from './GoalSteppers';
import { Text } from '../common/Text';
import { UsualScores } from './UsualScores';
import { useWording } from '../common/useWording';

/** The ways to enter a match's score, with what the fan should know as they do. */
export function ScoreInputs({ match, score, disabled }) {
  const wording = useWording();
  const { t } = wording;
  const setAside = useSelector((state) => selectSetAside(state, match.id));
  const warnings = [
    match.status === 'POSTPONED' &&
      !match.interruption &&
      t(match.awaitingNewTime ? 'pool.noNewTime' : 'pool.postponed'),
    setAside && t('pool.setAsideNote', { pick: pickLine(setAside, wording) }),
  ];
  return (
    <>
      {warnings.filter(Boolean).map((warning) => (
        <Text key={warning} variant="label" tone="warningText" style={styles.line}>
          {warning}
        </Text>
      ))}
      <GoalSteppers match={match} score={score} disabled={disabled} />
      <UsualScores match={match} score={score} disabled={disabled} />
      {match.stage !== 'GROUP' && (
        <Text variant="caption" tone="muted" style={styles.line}>
          {t('pool.knockout')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: 2 } });
