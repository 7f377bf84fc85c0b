import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { scoreText, stateOf } from '../../../contract';
import { pickLine } from '../../i18n/poolWording';
import { MAX_GOALS } from '../../pool';
import { enterScore, selectSetAside, stepDraft } from '../../redux';
import { TARGET, themedStyles } from '../../theme';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

// Each team's wins are on its own side, with the draws between them. Four matches in five end on one of these.
const USUAL_SCORES = [
  ['20', '10', '00', '01', '02'],
  ['30', '21', '11', '12', '03'],
  ['41', '31', '22', '13', '14'],
]
  .flat()
  .map((digits) => [...digits].map(Number));

const UsualScore = memo(function UsualScore({ matchId, home, away, label, isChosen, disabled, onChosen }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  function choose() {
    dispatch(enterScore(matchId, { home, away }));
    onChosen?.(matchId);
  }
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      label={label}
      disabled={disabled}
      onPress={choose}
      style={styles.keyTarget}
    >
      <Text
        variant={isChosen ? 'label' : 'figure'}
        tone={isChosen ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.3}
        style={[styles.key, home === away && styles.draw, isChosen && styles.chosen]}
      >
        {scoreText(home, away)}
      </Text>
    </Tappable>
  );
});

/** One team's goals, which are undefined until the match has a score. */
const Stepper = memo(function Stepper({ matchId, side, team, goals, disabled }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { t } = useWording();
  const isEntered = goals !== undefined;
  const button = (icon, label, change, limit) => (
    <Tappable
      label={label}
      disabled={disabled || goals === limit}
      onPress={() => dispatch(stepDraft(matchId, side, change))}
      style={styles.stepTarget}
    >
      <View style={styles.step}>
        <Icon name={icon} size={20} tone="onPrimary" />
      </View>
    </Tappable>
  );
  return (
    <View style={styles.stepper}>
      {button('minus', t('pool.fewer', { team }), -1, 0)}
      <Text
        variant="score"
        tone={isEntered ? 'text' : 'muted'}
        maxFontSizeMultiplier={1.3}
        aria-live="polite"
        aria-label={isEntered ? t('pool.goals', { team, count: goals }) : t('pool.noGoals', { team })}
        style={styles.goals}
      >
        {goals ?? '?'}
      </Text>
      {button('plus', t('pool.more', { team }), 1, MAX_GOALS)}
    </View>
  );
});

/** A stepper for each team and the usual scores, with what the fan should know as they predict. */
export function ScoreInputs({ match, score, disabled, onUsualScore }) {
  const styles = useStyles();
  const wording = useWording();
  const { t } = wording;
  const setAside = useSelector((state) => selectSetAside(state, match.id));
  const note = (text, tone) => (
    <Text variant="caption" tone={tone} style={styles.note}>
      {text}
    </Text>
  );
  const stepper = (side) => (
    <Stepper
      matchId={match.id}
      side={side}
      team={wording.side(match, side)}
      goals={score?.[side]}
      disabled={disabled}
    />
  );
  return (
    <>
      <View style={styles.steppers}>
        {stepper('home')}
        {stepper('away')}
      </View>
      <View role="radiogroup" style={styles.keys}>
        {USUAL_SCORES.map(([home, away]) => (
          <UsualScore
            key={scoreText(home, away)}
            matchId={match.id}
            home={home}
            away={away}
            label={wording.matchLine(match, scoreText(home, away))}
            isChosen={score?.home === home && score.away === away}
            disabled={disabled}
            onChosen={onUsualScore}
          />
        ))}
      </View>
      {stateOf(match) === 'POSTPONED' &&
        note(t(match.awaitingNewTime ? 'pool.noNewTime' : 'pool.postponed'), 'warningText')}
      {setAside && note(t('pool.setAsideNote', { pick: pickLine(setAside, wording) }), 'warningText')}
      {match.stage !== 'GROUP' && note(t('pool.knockout'), 'muted')}
    </>
  );
}

const useStyles = themedStyles((roles) => ({
  steppers: { flexDirection: 'row' },
  stepper: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  stepTarget: { width: TARGET, height: TARGET, padding: 7 },
  step: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    backgroundColor: roles.primary,
  },
  goals: { minWidth: 30, textAlign: 'center' },
  keys: { flexDirection: 'row', flexWrap: 'wrap' },
  keyTarget: { width: '20%', height: TARGET, justifyContent: 'center', paddingHorizontal: 3 },
  key: {
    paddingVertical: 10,
    fontSize: 17,
    textAlign: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: roles.divider,
    backgroundColor: roles.surface,
    overflow: 'hidden',
  },
  draw: { borderColor: roles.outline },
  chosen: { backgroundColor: roles.accent, borderColor: roles.accentText },
  note: { paddingTop: 4, textAlign: 'center' },
}));
