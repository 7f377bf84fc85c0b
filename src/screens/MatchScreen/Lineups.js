import { StyleSheet, View } from 'react-native';
import { Heading, Icon, Note, Text, useFirstScreenful, useWording } from '../../components/common';
import { useAnswer } from '../../components/feed';
import { PlayerRow } from '../../components/football';
import { paths } from '../../feed';
import { minuteMark } from '../../i18n';
import { EventMark, eventName } from './EventMark';
import { eventsOfPlayer, substitutesOf } from './events';

const CHANGES = {
  on: { name: 'arrow-up', tone: 'accentText', key: 'match.cameOn' },
  off: { name: 'arrow-down', tone: 'danger', key: 'match.wentOff' },
};

/** A player with his goals, cards and changes in this match. */
function LineupRow({ player, events }) {
  const { t } = useWording();
  const marks = eventsOfPlayer(events, player.id).map((event) => ({
    event,
    change: event.type === 'SUB' && CHANGES[event.playerId === player.id ? 'on' : 'off'],
  }));
  const facts = marks.map(
    ({ event, change }) => `${change ? t(change.key) : eventName(event, t)} ${minuteMark(event)}`,
  );
  return (
    <PlayerRow player={player} facts={facts}>
      {marks.length > 0 && (
        <View style={styles.marks}>
          {marks.map(({ event, change }) => (
            <View key={event.id} style={styles.mark}>
              {change ? (
                <Icon name={change.name} tone={change.tone} size={16} />
              ) : (
                <EventMark type={event.type} size={18} />
              )}
              {(change || event.type === 'OWN_GOAL') && (
                <Text variant="caption" tone="muted">
                  {change ? minuteMark(event) : t('timeline.marks.OWN_GOAL')}
                </Text>
              )}
            </View>
          ))}
        </View>
      )}
    </PlayerRow>
  );
}

function Lineup({ lineup: { teamId, formation, starters }, events }) {
  const { t, team } = useWording();
  const squad = useAnswer(paths.team(teamId))?.squad;
  const substitutes = substitutesOf(events, teamId).map((player) => ({
    ...player,
    number: squad?.find(({ id }) => id === player.id)?.number,
  }));
  const renderPlayer = (player) => <LineupRow key={player.id} player={player} events={events} />;
  return (
    <View testID={`lineup-${teamId}`}>
      <Heading title={[team(teamId), formation].filter(Boolean).join(' · ')} />
      {starters.map(renderPlayer)}
      {substitutes.length > 0 && <Heading title={`${team(teamId)} · ${t('match.substitutes')}`} />}
      {substitutes.map(renderPlayer)}
    </View>
  );
}

export function Lineups({ detail: { lineups, events } }) {
  const { t } = useWording();
  const count = useFirstScreenful(1);
  if (lineups.length === 0) return <Note>{t('match.noLineups')}</Note>;
  return lineups
    .slice(0, count)
    .map((lineup) => <Lineup key={lineup.teamId} lineup={lineup} events={events} />);
}

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    maxWidth: '45%',
  },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
