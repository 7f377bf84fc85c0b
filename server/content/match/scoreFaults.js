// Figures that cannot be so in football.
import { hasResult, hasScore, hasTeam, isGoal, SIDES, winningSide } from '../../../contract/index.js';
import { byMinute, hasKickedOff, scoreFrom } from '../../tournament/events.js';
import { goalsOf } from '../../tournament/settle.js';
import { isShootoutDecided, tallyOf } from '../../tournament/shootout.js';

// Shares that were rounded one by one may miss 100 by this much.
const ROUNDING = 1;

/** `count` is Score or Pens, and `counted` what the listed goals or kicks make it. */
function* disagreement(file, count, counted, source) {
  const stated = SIDES.map((side) => file[side + count]);
  const wrong = SIDES.find((side, index) => stated[index] !== undefined && stated[index] !== counted[index]);
  if (!wrong) return;
  const published = stated.map((figure, index) => figure ?? counted[index]).join('–');
  const mend = `correct it, or delete home${count} and away${count}`;
  yield [wrong + count, `the score is ${published}, but the ${source} make it ${counted.join('–')}; ${mend}`];
}

function* shootoutFaults(file, match) {
  const { shootout } = match;
  if (match.homePens === undefined) return;
  const field = shootout.length > 0 ? 'shootout' : 'homePens';
  if (file.stage === 'GROUP' || match.homeScore !== match.awayScore) {
    yield [field, 'belongs to a drawn knockout match only'];
  }
  if (shootout.length === 0) return;

  const counted = SIDES.map((side) => tallyOf(shootout, match[`${side}TeamId`]).scored);
  yield* disagreement(file, 'Pens', counted, 'kicks');
  const twice = shootout.find(({ teamId }, index) => teamId === shootout[index - 1]?.teamId);
  const late = shootout.find((kick, index) => isShootoutDecided(shootout.slice(0, index)));
  if (twice) yield [`shootout #${twice.entry + 1} team`, `“${twice.teamId}” took the kick before it too`];
  else if (late) yield [`shootout #${late.entry + 1}`, 'comes after the shoot-out was decided'];
  else if (winningSide(match) && !isShootoutDecided(shootout)) {
    yield ['status', 'is FINISHED, but the kicks have not decided the shoot-out'];
  }
}

// Two editors enter the same goal, or a line is pasted twice. One of the two may still lack its scorer.
function* twinGoals({ events }) {
  const goals = events.filter(isGoal);
  for (const [index, goal] of goals.entries()) {
    const isTwin = (other) =>
      other.teamId === goal.teamId &&
      byMinute(other, goal) === 0 &&
      (!other.playerId || !goal.playerId || other.playerId === goal.playerId);
    if (goals.slice(0, index).some(isTwin)) {
      yield [
        `events #${goal.entry + 1}`,
        'repeats a goal of the same minute, and both count; is it the same one?',
      ];
    }
  }
}

export function* scoreFaults(file, match) {
  const goals = goalsOf(file).filter(({ teamId }) => hasTeam(match, teamId));
  const hasTeams = match.homeTeamId && match.awayTeamId;

  for (const count of ['Score', 'Pens']) {
    const missing = SIDES.filter((side) => file[side + count] === undefined);
    if (missing.length === 1) yield [missing[0] + count, 'is missing; give both sides or neither'];
  }
  if (hasTeams && !file.awarded && file.events.length + goals.length > 0) {
    yield* disagreement(file, 'Score', Object.values(scoreFrom(match, goals)), 'goal events');
  }
  if (!hasKickedOff(file) && goals.length > 0) yield ['status', `is ${file.status}, but a goal is listed`];
  if (file.status === 'FINISHED' && hasTeams && !hasScore(match)) {
    yield ['status', 'is FINISHED with no score; list the goals, or give homeScore and awayScore'];
  }
  if (file.stage !== 'GROUP' && hasResult(match) && !winningSide(match)) {
    const score = `${match.homeScore}–${match.awayScore}`;
    yield ['status', `is FINISHED at ${score} with no winner; a knockout match needs a goal or a shoot-out`];
  }
  yield* twinGoals(match);
  yield* shootoutFaults(file, match);
}

export function* statsFaults({ stats }) {
  const [home, away] = SIDES.map((side) => stats[side]?.possession);
  if (Math.abs(home + away - 100) > ROUNDING) {
    yield ['stats possession', `${home} and ${away} add up to ${home + away}, not 100`];
  }
  for (const side of SIDES) {
    const { shots, shotsOnTarget } = stats[side] ?? {};
    if (shotsOnTarget > shots) {
      yield [`stats ${side} shotsOnTarget`, `${shotsOnTarget} is more than the ${shots} shots`];
    }
  }
}
