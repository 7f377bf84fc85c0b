// The tournament as it would be published, and what is wrong with it. No fault found here holds a file back.
import { bannedPlayersFielded, deriveTournament, tiesLeftToTheDraw } from '../../tournament/index.js';
import { clockFaults, earlyEvents, stampFaults } from './clockFaults.js';
import { playerFaults } from './playerFaults.js';
import { scoreFaults, statsFaults } from './scoreFaults.js';
import { teamFaults } from './teamFaults.js';

// Each yields `{ field, code, values }`, with `isLeftOut` if something is left out of the feed for it.
const CHECKS = [teamFaults, playerFaults, scoreFaults, statsFaults, stampFaults, earlyEvents, clockFaults];

const bannedPlayerFault = ({ matchId, playerId, cardMatchId }) => ({
  kind: 'matches',
  id: matchId,
  field: 'lineups',
  code: 'bannedPlayer',
  values: { player: playerId, match: cardMatchId },
});

function drawFault({ teamIds }, { teamsById }) {
  const id = teamIds.find((teamId) => teamsById.get(teamId).worldRanking === undefined) ?? teamIds[0];
  return { kind: 'teams', id, field: 'worldRanking', code: 'drawDecides', values: { teams: teamIds } };
}

const idsOf = (records) => new Set(records.map(({ id }) => id));

/**
 * `now` adds the faults that depend on the clock. `ids` has the teams and the matches that have a file, so
 * that a file which is out of service is not blamed on those that refer to it.
 */
export function reviewTournament(content, { now, ids } = {}) {
  const tournament = deriveTournament(content, { now: now ?? Number.MAX_SAFE_INTEGER });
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
  faults.push(
    ...bannedPlayersFielded(tournament).map(bannedPlayerFault),
    ...tiesLeftToTheDraw(tournament).map((tie) => drawFault(tie, tournament)),
  );
  return { matches, standings, faults };
}
