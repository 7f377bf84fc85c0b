import { momentAt } from '../../server/tournament/moment.js';
import { deriveTournament } from '../../server/tournament/tournament.js';

/** The matches as the feed serves them, each with its `state`: the status that a file would give it. */
export const publishedAt = (instant, content) =>
  deriveTournament(content, { moment: momentAt(instant) }).matches.map((match) => ({
    ...match,
    state: match.interruption ?? match.status,
  }));
