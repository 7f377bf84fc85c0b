// Turns the teams' and matches' files into the tournament that the feed publishes.
import { isDeepStrictEqual } from 'node:util';
import { byId, byKickoff, isUnderWay, STAGES } from '../../contract/index.js';
import { withLinks, withTeams, withTeamsAsItStands } from './bracket.js';
import { groupsOf } from './groups.js';
import { publishMatch } from './publish.js';
import { qualificationOf } from './qualification.js';
import { replayMatch } from './replay.js';
import { liveStandingsOf, standingsOf } from './standings.js';
import { trackedTime } from './trackedTime.js';

const compareText = (a, b) => Number(a > b) - Number(a < b);
const byDraw = (a, b) => compareText(a.group, b.group) || (a.order ?? 99) - (b.order ?? 99) || byId(a, b);
const byRound = (a, b) => STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage) || byId(a, b);

/** `amend` lets the stand-in change a match before the tables and the later rounds are derived from it. */
export function deriveTournament(content, { now, isReplay, amend = (match) => match }) {
  const time = trackedTime(now);
  const teams = content.teams.toSorted(byDraw);
  const teamsById = new Map(teams.map((team) => [team.id, team]));
  const files = content.matches.map((match) => (isReplay ? replayMatch(match, time) : match)).sort(byRound);
  const publish = (match) => amend(publishMatch(match, { teamsById, time }));

  const groupMatches = files.filter(({ stage }) => stage === 'GROUP').map(publish);
  const standings = standingsOf(teams, groupMatches);
  const liveStandings = groupMatches.some(isUnderWay) ? liveStandingsOf(teams, groupMatches) : standings;
  const played = new Map(groupMatches.map((match) => [match.id, match]));
  const bracket = { groups: groupsOf(teams, groupMatches), standings, played };
  for (const file of files.filter(({ stage }) => stage !== 'GROUP')) {
    // The slots are filled first because a score needs its teams, and again because `amend` may clear one.
    played.set(file.id, withTeams(publish(withTeams(file, bracket)), bracket));
  }
  const matches = withTeamsAsItStands(withLinks([...played.values()]), bracket, liveStandings).sort(
    byKickoff,
  );
  return { time, teams, teamsById, matches, standings, liveStandings, bracket };
}

/** The standings with `live`, where the matches under way make a difference, and `fate`, where it is certain. */
export function tableRowsOf({ standings, liveStandings, bracket }) {
  const qualification = qualificationOf(bracket.groups);
  return standings.map((row) => {
    const liveRow = liveStandings.find((other) => other.teamId === row.teamId);
    const { group, teamId, ...live } = liveRow;
    return {
      ...row,
      ...(!isDeepStrictEqual(liveRow, row) && { live }),
      ...(qualification.has(teamId) && { fate: qualification.get(teamId) }),
    };
  });
}
