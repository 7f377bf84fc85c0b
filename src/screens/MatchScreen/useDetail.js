import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useAnswer, useWatched } from '../../components/feed';
import { paths } from '../../feed';
import { selectMatch } from '../../redux';

const COMPARED_FIELDS = [
  'status',
  'homeScore',
  'awayScore',
  'homePens',
  'awayPens',
  'homeRedCards',
  'awayRedCards',
];
// The list and the detail are polled apart, so their minutes may differ by one.
const MINUTES_BEHIND = 2;

const isBehind = (earlier, match) =>
  COMPARED_FIELDS.some((field) => (earlier[field] ?? null) !== (match[field] ?? null)) ||
  match.minute - earlier.minute > MINUTES_BEHIND;

const lacksName = (record) =>
  (record.playerId && !record.playerName) || (record.relatedPlayerId && !record.relatedPlayerName);

/** A team's squad, if the feed has given only the id of one of its players. */
function useSquadFor(records, teamId) {
  const path = records.some((record) => record.teamId === teamId && lacksName(record))
    ? paths.team(teamId)
    : null;
  useWatched(path);
  return useAnswer(path)?.squad;
}

/** A match's detail with every player named, and `isOlder` if the score has moved on since it arrived. */
export function useDetail(id) {
  const answer = useAnswer(paths.match(id));
  const isOlder = useSelector((state) => {
    const match = selectMatch(state, id);
    return Boolean(answer && match) && isBehind(answer.match, match);
  });
  const records = answer ? [...answer.events, ...(answer.shootout ?? [])] : [];
  const home = useSquadFor(records, answer?.match.homeTeamId);
  const away = useSquadFor(records, answer?.match.awayTeamId);

  return useMemo(() => {
    const players = [...(home ?? []), ...(away ?? [])];
    const nameOf = (playerId) => players.find((player) => player.id === playerId)?.name ?? playerId;
    const named = (record) => ({
      ...record,
      playerName: record.playerName ?? nameOf(record.playerId),
      relatedPlayerName: record.relatedPlayerName ?? nameOf(record.relatedPlayerId),
    });
    return (
      answer && {
        ...answer,
        events: answer.events.map(named),
        shootout: answer.shootout?.map(named),
        isOlder,
      }
    );
  }, [answer, home, away, isOlder]);
}
