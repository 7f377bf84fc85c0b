// Which goals were given and which taken back, between two states of a match.
import { hasScore, isGoal, scoringSide, SIDES } from '../../contract';

// More than this at once is a score being typed in, not goals being scored.
const MOST_GOALS_AT_ONCE = 5;
const MINUTE_SLIP = 2;

/** `{score, goals}`, both by team, so that a swap of sides changes nothing. `goals` is unset without `events`. */
export function tallyOf(match, events) {
  const teamOf = (side) => match[`${side}TeamId`];
  return {
    score: Object.fromEntries(
      SIDES.map((side) => [teamOf(side), hasScore(match) ? match[`${side}Score`] : 0]),
    ),
    goals: events?.filter(isGoal).map((goal) => ({ ...goal, forTeamId: teamOf(scoringSide(match, goal)) })),
  };
}

// An event's id may change when an editor mends its minute or its kind.
const isMended = (old, goal) =>
  old.minute === goal.minute ||
  (Math.abs(old.minute - goal.minute) <= MINUTE_SLIP && (!old.playerId || old.playerId === goal.playerId));

/** One team's goals that are new, and how many of its earlier ones are gone. */
function compareGoals(earlier, goals) {
  const lacking = (others) => (goal) => !others.some(({ id }) => id === goal.id);
  const gone = earlier.filter(lacking(goals));
  const fresh = goals.filter(lacking(earlier)).filter((goal) => {
    const mended = gone.findIndex((old) => isMended(old, goal));
    if (mended >= 0) gone.splice(mended, 1);
    return mended < 0;
  });
  return { fresh, goneCount: gone.length };
}

/**
 * The steps from one tally to the next, in order: `{kind, score}` with the score after that step. A 'goal'
 * has `teamId`, and its `event` if that is known; 'disallowed' has `teamId`. Goals for both teams that only
 * the score shows are one step, 'goals', since their order and the score between them are not known.
 */
export function goalChanges(before, after) {
  const teamIds = Object.keys(after.score);
  if (!teamIds.every((teamId) => teamId in before.score)) return [];

  const lost = [];
  const scored = [];
  for (const teamId of teamIds) {
    const own = (goals = []) => goals.filter(({ forTeamId }) => forTeamId === teamId);
    const { fresh, goneCount } = compareGoals(own(before.goals), own(after.goals));
    const replaced = Math.min(goneCount, fresh.length);
    const gain = after.score[teamId] - before.score[teamId];
    if (Math.abs(gain) > MOST_GOALS_AT_ONCE) return [];
    const count = Math.max(gain, 0) + replaced;
    const isListed =
      own(after.goals).length === after.score[teamId] || (before.goals && fresh.length >= count);
    lost.push(...Array(Math.max(-gain, 0) + replaced).fill({ kind: 'disallowed', teamId }));
    for (let back = count; back > 0; back -= 1) {
      scored.push({ kind: 'goal', teamId, event: isListed ? fresh[fresh.length - back] : undefined });
    }
  }

  const isOrderKnown = scored.every(({ event }) => event);
  if (isOrderKnown) scored.sort((a, b) => after.goals.indexOf(a.event) - after.goals.indexOf(b.event));
  const isMixed = !isOrderKnown && scored.some(({ teamId }) => teamId !== scored[0].teamId);

  let { score } = before;
  const steps = [...lost, ...(isMixed ? [] : scored)].map((step) => {
    score = { ...score, [step.teamId]: score[step.teamId] + (step.kind === 'goal' ? 1 : -1) };
    return { ...step, score };
  });
  return isMixed ? [...steps, { kind: 'goals', score: after.score }] : steps;
}
