// Every match's detail and every squad, in packs that all phones download. A pack leaves out the matches
// under way, so it changes at a kickoff, a result or an edit, and never with the running minute.
import { isDeepStrictEqual } from 'node:util';
import { byId, GROUPS, isUnderWay, withoutProspects } from '../../contract/index.js';
import { contentHash } from '../hash.js';
import { playerTotals } from '../tournament/index.js';
import { jsonAnswer } from './answer.js';
import { lazy } from './lookups.js';
import { matchDetail, teamDetail } from './records.js';

// About a day's play: a first launch takes few requests, and a result makes little go out again.
const MATCHES_IN_A_PACK = 6;

const idsOf = (records) => records.map(({ id }) => id);

const chunked = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));

function packOf(entry, answersByPath) {
  const answers = Object.fromEntries(answersByPath);
  const revision = contentHash(JSON.stringify(answers));
  return { entry: { ...entry, revision }, answer: jsonAnswer({ revision, answers }) };
}

/** An edition's packs, as `{index, byId}`. Those of `earlier` whose sources have not changed are used again. */
export function packsOf(edition, earlier) {
  const { teams, matches } = edition.source;
  const hasSameTeams = isDeepStrictEqual(earlier?.teams, teams);
  const settledOf = (some) => some.filter((match) => !isUnderWay(match)).map(withoutProspects);

  const matchPacks = chunked(matches.toSorted(byId), MATCHES_IN_A_PACK).map((members, at) => {
    const entry = { id: `matches-${at + 1}`, matches: idsOf(members) };
    const source = { entry, settled: settledOf(members) };
    const before = earlier?.matchPacks[at];
    if (hasSameTeams && isDeepStrictEqual(before?.source, source)) return before;
    const details = source.settled.map((match) => [
      `/matches/${match.id}`,
      matchDetail(match, edition.players()),
    ]);
    return { source, ...packOf(entry, details) };
  });

  const settled = settledOf(matches);
  const totals = lazy(() => playerTotals(teams, settled));
  function teamPack(group) {
    const members = teams.filter((team) => team.group === group);
    const pages = members.map((team) => [`/teams/${team.id}`, teamDetail(team, settled, totals())]);
    return members.length > 0 ? packOf({ id: `teams-${group}`, teams: idsOf(members) }, pages) : [];
  }
  const isUnchanged =
    hasSameTeams &&
    matchPacks.length === earlier.matchPacks.length &&
    matchPacks.every((pack, at) => pack === earlier.matchPacks[at]);
  if (isUnchanged) return earlier;

  const all = [...matchPacks, ...GROUPS.flatMap(teamPack)];
  return {
    teams,
    matchPacks,
    index: jsonAnswer(all.map(({ entry }) => entry)),
    byId: new Map(all.map(({ entry, answer }) => [entry.id, answer])),
  };
}
