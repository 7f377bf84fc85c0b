// Facts of the 2026 tournament that several tests lean on.

export const AFTER_THE_FINAL = '2026-07-20T12:00:00Z';

/** In play, at 0–1, when the replay starts. */
export const MOROCCO_HAITI = { id: 'm50' };
export const MOROCCAN_GOAL = { teamId: 'mar', playerId: 'mar-20', minute: 38 };

/** The next match to kick off. */
export const CZECH_MEXICO = { id: 'm53' };
