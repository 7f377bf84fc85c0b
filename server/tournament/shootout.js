const FIRST_ROUNDS = 5;

export function tallyOf(kicks, teamId) {
  const own = kicks.filter((kick) => kick.teamId === teamId);
  return { taken: own.length, scored: own.filter(({ scored }) => scored).length };
}

/** Whether one side can no longer catch the other, in the first five rounds or in sudden death. */
export function isShootoutDecided(kicks) {
  const teamIds = [...new Set(kicks.map(({ teamId }) => teamId))];
  const [a, b] = [tallyOf(kicks, teamIds[0]), tallyOf(kicks, teamIds[1])];
  const rounds = Math.max(FIRST_ROUNDS, a.taken, b.taken);
  const most = ({ taken, scored }) => scored + rounds - taken;
  return a.scored > most(b) || b.scored > most(a);
}
