// `/totals`: the figures that move during play, which the packs leave out.
import { byId, hasTeam, isUnderWay, SIDES } from '../../contract/index.js';
import { lineupAfter, playersOf, playerTotals } from '../tournament/index.js';

// A match keeps its row after the whistle, so that no figure goes back while a phone fetches the new squads.
const LATEST_RESULTS = 2;

const teamIdsOf = (match) => SIDES.map((side) => match[`${side}TeamId`]).filter(Boolean);

function totalsRow(match, teamPageOf) {
  const pages = teamIdsOf(match).map(teamPageOf).filter(Boolean);
  const involved = new Set([...playersOf(match), ...match.events.map(({ playerId }) => playerId)]);
  const starterIds = match.lineups.flatMap((lineup) => lineup.starterIds);
  const { onPitch } = lineupAfter(starterIds, match.events);
  const inThisMatch = [...playerTotals(pages, [match]).values()];
  const minutesPlayed = Math.max(0, ...inThisMatch.map(({ minutes }) => minutes));

  const players = pages
    .flatMap(({ squad }) => squad.filter(({ id }) => involved.has(id)))
    .map(({ id, goals, assists, yellow, red, matchesPlayed, minutes }) => {
      const time = onPitch.has(id) ? { minutesBefore: minutes - minutesPlayed } : { minutes };
      return [id, { goals, assists, yellow, red, matchesPlayed, ...time }];
    });
  return {
    matchId: match.id,
    minutes: minutesPlayed,
    teams: Object.fromEntries(pages.map(({ team, stats }) => [team.id, stats])),
    players: Object.fromEntries(players),
  };
}

export function totalsOf(matches, teamPageOf) {
  const underWay = matches.filter(isUnderWay);
  const isPlayingAgain = (teamId) => underWay.some((match) => hasTeam(match, teamId));
  const justOver = matches
    .filter(({ status }) => status === 'FINISHED')
    .slice(-LATEST_RESULTS)
    .filter((match) => !teamIdsOf(match).some(isPlayingAgain));
  return [...justOver, ...underWay].sort(byId).map((match) => totalsRow(match, teamPageOf));
}
