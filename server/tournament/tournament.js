// From the teams' and matches' files to the tournament as it is published.
import { byId, byKickoff, STAGES } from '../../contract/index.js';
import { withLinks, withTeams } from './bracket.js';
import { groupsOf } from './groups.js';
import { replayMatch } from './replay.js';
import { settleMatch } from './settle.js';
import { standingsOf } from './standings.js';

const compareText = (a, b) => Number(a > b) - Number(a < b);
const byDraw = (a, b) => compareText(a.group, b.group) || (a.order ?? 99) - (b.order ?? 99) || byId(a, b);
const byRound = (a, b) => STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage) || byId(a, b);

/** `amend` lets the stand-in change a match before the tables and the later rounds are derived from it. */
export function deriveTournament(content, { moment, isReplay, amend = (match) => match }) {
  const teams = content.teams.toSorted(byDraw);
  const teamsById = new Map(teams.map((team) => [team.id, team]));
  const files = content.matches.map((match) => (isReplay ? replayMatch(match, moment) : match)).sort(byRound);
  const publish = (match) => amend(settleMatch(match, { teamsById, moment }));

  const groupMatches = files.filter(({ stage }) => stage === 'GROUP').map(publish);
  const standings = standingsOf(teams, groupMatches);
  const played = new Map(groupMatches.map((match) => [match.id, match]));
  const bracket = { groups: groupsOf(teams, groupMatches), standings, played };
  for (const file of files.filter(({ stage }) => stage !== 'GROUP')) {
    // The slots come in twice: a score needs the teams, and `amend` may clear one.
    played.set(file.id, withTeams(publish(withTeams(file, bracket)), bracket));
  }
  return { teams, teamsById, matches: withLinks([...played.values()]).sort(byKickoff), standings, bracket };
}
