import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { otherSide, scoreText, sideOf, SIDES } from '../../../contract';
import { penaltiesText } from '../../i18n';
import { selectResultsOf } from '../../redux';
import { GUTTER, themedStyles, useTextScale } from '../../theme';
import { Crest } from './Crest';
import { Heading } from '../common/Heading';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

const TONES = { won: 'onAccent', drawn: 'text', lost: 'surface' };

/** A result as one of its teams sees it: their goals first. A shoot-out follows a draw. */
function seenBy(teamId, match) {
  const own = sideOf(match, teamId);
  const other = otherSide(own);
  const [scored, conceded] = [match[`${own}Score`], match[`${other}Score`]];
  return {
    outcome: ['lost', 'drawn', 'won'][Math.sign(scored - conceded) + 1],
    score:
      scoreText(scored, conceded) +
      penaltiesText({ homePens: match[`${own}Pens`], awayPens: match[`${other}Pens`] }),
    opponentId: match[`${other}TeamId`],
  };
}

/** A team's results, the latest first. */
function TeamResults({ teamId, style }) {
  const styles = useStyles();
  const { t, team } = useWording();
  const results = useSelector((state) => selectResultsOf(state, teamId));

  function renderResult(match) {
    const { outcome, score, opponentId } = seenBy(teamId, match);
    const opponent = opponentId ? team(opponentId) : t('slots.undecided');
    const label = t('outcomes.against', { outcome: t(`outcomes.${outcome}`), score, team: opponent });
    return (
      <View key={match.id} accessible aria-label={label} style={styles.line}>
        <Text
          variant="label"
          tone={TONES[outcome]}
          allowFontScaling={false}
          style={[styles.mark, styles[outcome]]}
        >
          {t(`columns.${outcome}`)}
        </Text>
        <Text variant="figure" style={styles.words}>
          <Text variant="label">{score}</Text> {opponent}
        </Text>
      </View>
    );
  }

  return (
    <View testID={`results-of-${teamId}`} style={[styles.results, style]}>
      <View style={styles.line}>
        <Crest teamId={teamId} size={20} />
        <Text variant="label" style={styles.words}>
          {team(teamId)}
        </Text>
      </View>
      {results.map(renderResult).reverse()}
      {results.length === 0 && (
        <Text variant="figure" tone="muted">
          {t('match.noResults')}
        </Text>
      )}
    </View>
  );
}

/** Each side's results in the tournament, side by side, from the matches that the phone has. */
export function ResultsSoFar({ match }) {
  const styles = useStyles();
  const { t } = useWording();
  const { isLargeText } = useTextScale();
  const teamIds = SIDES.map((side) => match[`${side}TeamId`]).filter(Boolean);
  if (teamIds.length === 0) return null;
  return (
    <>
      <Heading title={t('match.resultsSoFar')} />
      <View testID="results-so-far" style={[styles.sides, !isLargeText && styles.sideBySide]}>
        {teamIds.map((teamId) => (
          <TeamResults key={teamId} teamId={teamId} style={!isLargeText && styles.half} />
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((roles) => ({
  sides: { gap: GUTTER, padding: GUTTER, backgroundColor: roles.surface },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  results: { gap: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
  mark: { width: 20, fontSize: 12, lineHeight: 20, textAlign: 'center', borderRadius: 4, overflow: 'hidden' },
  won: { backgroundColor: roles.accent },
  drawn: { backgroundColor: roles.divider },
  lost: { backgroundColor: roles.muted },
}));
