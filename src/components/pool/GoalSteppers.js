import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SIDES } from '../../../contract';
import { MAX_GOALS } from '../../pool';
import { stepDraft } from '../../redux/pool';
import { TARGET, themedStyles, useTextScale } from '../../theme';
import { Crest } from '../football/Crest';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

function Step({ icon, ...props }) {
  const styles = useStyles();
  return (
    <Tappable style={styles.target} {...props}>
      <View style={styles.key}>
        <Icon name={icon} size={20} tone="primary" />
      </View>
    </Tappable>
  );
}

/** One team and its predicted goals, which are undefined until a stepper of the match is touched. */
const GoalStepper = memo(function GoalStepper({ matchId, side, teamId, team, goals, disabled }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { t } = useWording();
  const { isLargeText } = useTextScale();
  const isEntered = goals !== undefined;
  return (
    <View style={styles.line}>
      <Crest teamId={teamId} size={26} />
      <Text style={[styles.team, isLargeText && styles.wideTeam]}>{team}</Text>
      <View style={styles.stepper}>
        <Step
          icon="minus"
          label={t('pool.fewer', { team })}
          disabled={disabled || goals === 0}
          onPress={() => dispatch(stepDraft(matchId, side, -1))}
        />
        <Text
          variant="score"
          tone={isEntered ? 'text' : 'muted'}
          aria-live="polite"
          aria-label={isEntered ? t('pool.goals', { team, count: goals }) : t('pool.noGoals', { team })}
          style={styles.goals}
        >
          {goals ?? '?'}
        </Text>
        <Step
          icon="plus"
          label={t('pool.more', { team })}
          disabled={disabled || goals === MAX_GOALS}
          onPress={() => dispatch(stepDraft(matchId, side, 1))}
        />
      </View>
    </View>
  );
});

export function GoalSteppers({ match, score, disabled }) {
  const wording = useWording();
  return SIDES.map((side) => (
    <GoalStepper
      key={side}
      matchId={match.id}
      side={side}
      teamId={match[`${side}TeamId`]}
      team={wording.side(match, side)}
      goals={score?.[side]}
      disabled={disabled}
    />
  ));
}

const useStyles = themedStyles((roles) => ({
  // Under large text the stepper drops below the name.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  team: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  wideTeam: { flexBasis: '80%' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  target: { width: TARGET, height: TARGET, padding: 4 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: roles.primarySoft,
  },
  goals: { minWidth: 32, textAlign: 'center' },
}));
