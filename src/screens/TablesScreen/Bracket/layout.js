import { hasTeam, parseSlot } from '../../../../contract';

export const COLUMNS = ['R32', 'R16', 'QF', 'SF', 'FINAL'];

/**
 * A team's way through the bracket: `ids` are its own matches and then `aheadIds`, those that it may still
 * reach, which include a place that it holds only as the tables stand.
 */
export function pathOf(teamId, matches) {
  const own = matches.filter((match) => teamId && hasTeam(match, teamId));
  const ahead = own.length > 0 ? [] : matches.filter(({ provisionalIds }) => provisionalIds.includes(teamId));
  const nextAfter = (match) => !match?.isDecided && matches.find(({ id }) => id === match?.nextMatchId);
  // A feed's links could run in a circle.
  for (let next = nextAfter(own.at(-1) ?? ahead[0]); next && !ahead.includes(next); next = nextAfter(next)) {
    ahead.push(next);
  }
  const idsOf = (list) => list.map(({ id }) => id);
  const latestId = (own.at(-1) ?? ahead[0])?.id;
  return { teamId, latestId, ids: idsOf([...own, ...ahead]), aheadIds: idsOf(ahead) };
}

/** The matches whose winners meet in `match`, the home side's first. */
function feedersOf(match, matches) {
  const feedsHome = (feeder) =>
    parseSlot(match.homeSlot)?.matchId === feeder.id ||
    Boolean(match.homeTeamId && hasTeam(feeder, match.homeTeamId));
  return matches
    .filter(
      (feeder) =>
        feeder.nextMatchId === match.id && COLUMNS.indexOf(feeder.stage) < COLUMNS.indexOf(match.stage),
    )
    .sort((a, b) => feedsHome(b) - feedsHome(a));
}

/**
 * Places each knockout match at `{id, column, row, feederIds}`, midway between its feeders.
 * A row is the height of one match of `firstColumn`. The rounds before that are left out, which closes up the rest,
 * except for the matches of `keptIds`.
 */
export function layOutBracket(allMatches, firstColumn, keptIds) {
  const matches = allMatches.filter(
    ({ id, stage }) => COLUMNS.indexOf(stage) >= (keptIds.includes(id) ? 0 : firstColumn),
  );
  const places = new Map();
  let rows = 0;

  function place(match) {
    const feeders = feedersOf(match, matches).map(place);
    const row = feeders.length > 0 ? (feeders[0].row + feeders.at(-1).row) / 2 : rows++;
    const feederIds = feeders.map(({ id }) => id);
    places.set(match.id, { id: match.id, column: COLUMNS.indexOf(match.stage), row, feederIds });
    return places.get(match.id);
  }

  // From the final backwards, so that a match with a broken link still gets a place of its own.
  for (const stage of [...COLUMNS].reverse()) {
    matches.filter((match) => match.stage === stage && !places.has(match.id)).forEach(place);
  }

  const column = COLUMNS.length - 1;
  const finalRow = [...places.values()].find((other) => other.column === column)?.row ?? 0;
  const thirdPlace = allMatches
    .filter(({ stage }) => stage === 'THIRD')
    .map(({ id }) => ({ id, column, row: finalRow + 1, feederIds: [], isThirdPlace: true }));
  return [...places.values(), ...thirdPlace];
}
