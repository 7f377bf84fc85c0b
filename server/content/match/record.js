// From a match file's checked fields to the record that the tournament is derived from.
import { byMinute, isGoal, SIDES } from '../../../contract/index.js';
import { completePeriods, playerIdOf } from '../../tournament/index.js';

// An id comes from the team and the minute, so it survives a corrected scorer and edits to other lines.
function toEvents(lines, matchId) {
  const seen = new Map();
  return lines.map(({ id, minute: when, type, team, player, assist, off, ban, at, entry }) => {
    const kind = isGoal({ type }) ? 'goal' : type.toLowerCase();
    const stem = id ?? [matchId, team, kind, when?.minute, when?.addedMinute].filter(Boolean).join('-');
    seen.set(stem, (seen.get(stem) ?? 0) + 1);
    const suffix = seen.get(stem) > 1 ? `_${seen.get(stem)}` : '';
    return {
      id: stem.slice(0, 120 - suffix.length) + suffix,
      ...when,
      type: type === 'SECOND_YELLOW' ? 'RED' : type,
      secondYellow: type === 'SECOND_YELLOW' || undefined,
      teamId: team,
      playerId: playerIdOf(team, player),
      relatedPlayerId: playerIdOf(team, { GOAL: assist, SUB: off }[type]),
      ban,
      at,
      entry,
    };
  });
}

const toKick = ({ team, player, ...kick }) => ({ ...kick, teamId: team, playerId: playerIdOf(team, player) });

export function toRecord(typed, id) {
  const { minute, events, shootout = [], lineups = {}, stats = {}, periods = {}, ...facts } = typed;
  const listed = toEvents(events ?? [], id);
  const match = {
    ...facts,
    id,
    minute: minute?.minute,
    addedMinute: minute?.addedMinute ?? facts.addedMinute,
    hasTimeline: events !== undefined,
    events: listed.filter((event) => event.minute !== undefined).sort(byMinute),
    // A goal whose minute cannot be read has no place in the timeline, and still counts in the score.
    untimedGoals: listed.filter((event) => event.minute === undefined),
    shootout: shootout.map(toKick),
    lineups: SIDES.filter((side) => lineups[side]).map((side) => ({
      side,
      namedTeamId: facts[`${side}TeamId`],
      ...lineups[side],
    })),
    stats,
    stamps: periods,
    suspensions: (facts.suspensions ?? []).toSorted((a, b) => a.start - b.start),
  };
  return { ...match, periods: completePeriods(match) };
}
