import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { scoreText } from '../../i18n';
import { enterScore } from '../../redux/pool';
import { TARGET, themedStyles } from '../../theme';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

// The first team's wins stand over the second's, as the teams do. Seven matches in ten end on one of these.
const ROWS = [
  ['00', '10', '20', '21', '30', '31'],
  ['11', '01', '02', '12', '03', '13'],
].map((row) => row.map((digits) => [...digits].map(Number)));

const ScoreKey = memo(function ScoreKey({ matchId, home, away, label, isChosen, disabled }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      label={label}
      disabled={disabled}
      onPress={() => dispatch(enterScore(matchId, { home, away }))}
      style={styles.target}
    >
      <Text
        variant={isChosen ? 'label' : 'figure'}
        tone={isChosen ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.3}
        style={[styles.key, isChosen && styles.chosen]}
      >
        {scoreText(home, away)}
      </Text>
    </Tappable>
  );
});

/** One tap for each of the scores that most matches end on. */
export function UsualScores({ match, score, disabled }) {
  const styles = useStyles();
  const { matchLine } = useWording();
  return ROWS.map((row, index) => (
    <View key={index} style={styles.row}>
      {row.map(([home, away]) => (
        <ScoreKey
          key={scoreText(home, away)}
          matchId={match.id}
          home={home}
          away={away}
          label={matchLine(match, scoreText(home, away))}
          disabled={disabled}
          isChosen={score?.home === home && score.away === away}
        />
      ))}
    </View>
  ));
}

const useStyles = themedStyles((roles) => ({
  row: { flexDirection: 'row' },
  target: { flex: 1, height: TARGET, justifyContent: 'center', paddingHorizontal: 2 },
  key: {
    paddingVertical: 8,
    fontSize: 16,
    textAlign: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: roles.divider,
    overflow: 'hidden',
  },
  chosen: { backgroundColor: roles.accent, borderColor: roles.accentText },
}));
