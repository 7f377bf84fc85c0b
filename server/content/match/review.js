// The tournament as it would be published, and what is wrong with it. No fault found here holds a file back.
import { momentAt } from '../../tournament/moment.js';
import { deriveTournament } from '../../tournament/tournament.js';
import { clockFaults, earlyEvents, stampFaults } from './clockFaults.js';
import { playerFaults } from './playerFaults.js';
import { scoreFaults, statsFaults } from './scoreFaults.js';
import { teamFaults } from './teamFaults.js';

// Each yields `{ field, code, values }`, with `isLeftOut` if something is left out of the feed for it.
const CHECKS = [teamFaults, playerFaults, scoreFaults, statsFaults, stampFaults, earlyEvents, clockFaults];

const idsOf = (records) => new Set(records.map(({ id }) => id));

/**
 * `now` adds the faults that depend on the clock. `ids` has the teams and the matches that have a file, so
 * that a file which is out of service is not blamed on those that refer to it.
 */
export function reviewTournament(content, { now, ids } = {}) {
  const tournament = deriveTournament(content, { moment: momentAt(now ?? Number.MAX_SAFE_INTEGER) });
  const { matches, standings, bracket } = tournament;
  const context = {
    ...tournament,
    now,
    ids: ids ?? { teams: idsOf(content.teams), matches: idsOf(matches) },
  };

  const faults = content.matches.flatMap((file) =>
    CHECKS.flatMap((check) => [...check(file, bracket.played.get(file.id), context)]).map((fault) => ({
      kind: 'matches',
      id: file.id,
      ...fault,
    })),
  );
  return { matches, standings, faults };
}
