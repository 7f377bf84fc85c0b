// Which goals were given and which taken back, between two states of a match. Only the score decides that,
// because correcting a goal's minute or scorer can change its id. Events just name the scorers.
import { hasScore, isGoal, scoringSide, SIDES } from '../../contract';

// A bigger jump is a score being typed in, not goals being scored.
const MOST_GOALS_AT_ONCE = 5;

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

/** The events of a team's `count` new goals, or none if the events do not show them all. */
function newGoalsOf(teamId, count, before, after) {
  const goals = after.goals?.filter(({ forTeamId }) => forTeamId === teamId) ?? [];
  // With no earlier events to compare, only a complete list says which goals are the latest.
  if (!before.goals && goals.length !== after.score[teamId]) return [];
  const added = goals.filter((goal) => !before.goals?.some(({ id }) => id === goal.id));
  return added.length >= count ? added.slice(added.length - count) : [];
}

/**
 * The steps from one tally to the next, in order: `{kind, score}` with the score after that step. A 'goal'
 * has `teamId`, and its `event` if that is known; 'disallowed' has `teamId`. Goals for both teams that only
 * the score shows are one step, 'goals', since their order is not known.
 */
export function goalChanges(before, after) {
  const disallowed = [];
  const scored = [];
  for (const teamId of Object.keys(after.score)) {
    const gain = after.score[teamId] - before.score[teamId];
    if (!(teamId in before.score) || Math.abs(gain) > MOST_GOALS_AT_ONCE) return [];
    const events = gain > 0 ? newGoalsOf(teamId, gain, before, after) : [];
    for (let index = 0; index < Math.abs(gain); index += 1) {
      if (gain > 0) scored.push({ kind: 'goal', teamId, event: events[index] });
      else disallowed.push({ kind: 'disallowed', teamId });
    }
  }

  if (scored.every(({ event }) => event)) {
    scored.sort((a, b) => after.goals.indexOf(a.event) - after.goals.indexOf(b.event));
  } else if (scored.some(({ teamId }) => teamId !== scored[0].teamId)) {
    return [{ kind: 'goals', score: after.score }];
  }

  let { score } = before;
  return [...disallowed, ...scored].map((step) => {
    score = { ...score, [step.teamId]: score[step.teamId] + (step.kind === 'goal' ? 1 : -1) };
    return { ...step, score };
  });
}
