import { View } from 'react-native';
import { GOAL_TYPES } from '../../../contract';
import { Crest, Icon, Note, Row, Text, usePlayerName, useWording } from '../../components';
import { minuteText } from '../../i18n';
import { themedStyles } from '../../theme';

function EventMark({ type }) {
  const styles = useStyles();
  if (type === 'SUB') return <Icon name="repeat" size={18} />;
  if (GOAL_TYPES.includes(type)) return <Text allowFontScaling={false}>⚽</Text>;
  return <View style={[styles.card, styles[type]]} />;
}

function EventRow({ event }) {
  const styles = useStyles();
  const { t, team } = useWording();
  const { type, teamId } = event;
  const isGoal = GOAL_TYPES.includes(type);
  const player = usePlayerName(event) ?? t(isGoal ? 'match.unknownScorer' : 'match.official');
  const related = usePlayerName({
    teamId,
    playerId: event.relatedPlayerId,
    playerName: event.relatedPlayerName,
  });
  const what = [
    t(`events.${event.secondYellow ? 'SECOND_YELLOW' : type}`),
    related && `${t(type === 'SUB' ? 'match.replaces' : 'match.assist')} ${related}`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row
      accessible
      testID="event"
      aria-label={[minuteText(event), what, player, team(teamId)].join(', ')}
      style={styles.row}
    >
      <Text variant="label" tone="muted" style={styles.minute}>
        {minuteText(event)}
      </Text>
      <View style={styles.mark}>
        <EventMark type={type} />
      </View>
      <View style={styles.words}>
        <Text variant={isGoal ? 'title' : 'body'}>{player}</Text>
        <Text variant="caption" tone="muted">
          {what}
        </Text>
      </View>
      <Crest teamId={teamId} />
    </Row>
  );
}

/** The latest event comes first, where a fan who has just opened the match looks. */
export function Timeline({ detail: { events } }) {
  const { t } = useWording();
  if (events.length === 0) return <Note>{t('match.noEvents')}</Note>;
  const order = (event) => event.minute * 100 + (event.addedMinute ?? 0);
  return [...events]
    .sort((a, b) => order(a) - order(b))
    .reverse()
    .map((event) => <EventRow key={event.id} event={event} />);
}

const useStyles = themedStyles((roles) => ({
  row: { gap: 8, paddingVertical: 7 },
  minute: { minWidth: 42 },
  mark: { width: 22, alignItems: 'center' },
  words: { flex: 1 },
  card: { width: 13, height: 18, borderRadius: 2 },
  YELLOW: { backgroundColor: roles.yellowCard },
  RED: { backgroundColor: roles.redCard },
}));
