import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { penaltiesText, scoreText } from '../../i18n';
import { selectResultsOf } from '../../redux/tournament';
import { themedStyles } from '../../theme';
import { Crest } from './Crest';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

const TONES = { won: 'onAccent', drawn: 'text', lost: 'surface' };

/** A result as one of its teams sees it: their goals first. A shoot-out follows a draw. */
function seenBy(teamId, match) {
  const [own, other] = match.homeTeamId === teamId ? ['home', 'away'] : ['away', 'home'];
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
export function TeamResults({ teamId, style }) {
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

const useStyles = themedStyles((roles) => ({
  results: { gap: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
  mark: { width: 20, fontSize: 12, lineHeight: 20, textAlign: 'center', borderRadius: 4, overflow: 'hidden' },
  won: { backgroundColor: roles.accent },
  drawn: { backgroundColor: roles.divider },
  lost: { backgroundColor: roles.muted },
}));
