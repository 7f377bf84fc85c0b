// Figures that cannot be so in football.
import {
  byMinute,
  hasBegun,
  hasResult,
  hasScore,
  hasTeam,
  isGoal,
  scoreFrom,
  scoreText,
  SIDES,
  winningSide,
} from '../../../contract/index.js';
import { goalsOf, isShootoutDecided, tallyOf } from '../../tournament/index.js';

// Shares that were rounded one by one may miss 100 by this much.
const ROUNDING = 1;

/** `count` is Score or Pens, and `counted` what the listed goals or kicks make it. */
function* disagreement(file, count, counted, code) {
  const stated = SIDES.map((side) => file[side + count]);
  const wrong = SIDES.find((side, index) => stated[index] !== undefined && stated[index] !== counted[index]);
  if (!wrong) return;
  const published = scoreText(...stated.map((figure, index) => figure ?? counted[index]));
  yield { field: wrong + count, code, values: { stated: published, counted: scoreText(...counted) } };
}

function* shootoutFaults(file, match) {
  const { shootout } = match;
  if (match.homePens === undefined) return;
  const field = shootout.length > 0 ? 'shootout' : 'homePens';
  if (file.stage === 'GROUP' || match.homeScore !== match.awayScore) {
    yield { field, code: 'needlessShootout' };
  }
  if (shootout.length === 0) return;

  const counted = SIDES.map((side) => tallyOf(shootout, match[`${side}TeamId`]).scored);
  yield* disagreement(file, 'Pens', counted, 'kicksDisagree');
  const twice = shootout.find(({ teamId }, index) => teamId === shootout[index - 1]?.teamId);
  const late = shootout.find((kick, index) => isShootoutDecided(shootout.slice(0, index)));
  if (twice)
    yield {
      field: `shootout #${twice.entry + 1} team`,
      code: 'kickOutOfTurn',
      values: { team: twice.teamId },
    };
  else if (late) yield { field: `shootout #${late.entry + 1}`, code: 'kickAfterDecision' };
  else if (winningSide(match) && !isShootoutDecided(shootout)) {
    yield { field: 'status', code: 'shootoutUndecided' };
  }
}

// Two editors enter the same goal, or a line is pasted twice. One of the two may still lack its scorer.
function* repeatedGoals({ events }) {
  const goals = events.filter(isGoal);
  for (const [index, goal] of goals.entries()) {
    const isSame = (other) =>
      other.teamId === goal.teamId &&
      byMinute(other, goal) === 0 &&
      (!other.playerId || !goal.playerId || other.playerId === goal.playerId);
    if (goals.slice(0, index).some(isSame)) {
      yield { field: `events #${goal.entry + 1}`, code: 'repeatedGoal' };
    }
  }
}

export function* scoreFaults(file, match) {
  const goals = goalsOf(file).filter(({ teamId }) => hasTeam(match, teamId));
  const hasTeams = match.homeTeamId && match.awayTeamId;

  for (const count of ['Score', 'Pens']) {
    const missing = SIDES.filter((side) => file[side + count] === undefined);
    if (missing.length === 1) yield { field: missing[0] + count, code: 'oneSideOnly' };
  }
  if (hasTeams && !file.awarded && file.events.length + goals.length > 0) {
    yield* disagreement(file, 'Score', Object.values(scoreFrom(match, goals)), 'goalsDisagree');
  }
  if (!hasBegun(match) && goals.length > 0)
    yield { field: 'status', code: 'goalBeforeKickoff', values: { status: file.status } };
  if (file.status === 'FINISHED' && hasTeams && !hasScore(match)) {
    yield { field: 'status', code: 'finishedWithoutScore' };
  }
  if (file.stage !== 'GROUP' && hasResult(match) && !winningSide(match)) {
    const score = scoreText(match.homeScore, match.awayScore);
    yield { field: 'status', code: 'finishedWithoutWinner', values: { score } };
  }
  if (file.awarded && !hasScore(file)) {
    yield { field: 'awarded', code: 'awardedWithoutResult' };
  }
  yield* repeatedGoals(match);
  if (!file.awarded) yield* shootoutFaults(file, match);
}

export function* statsFaults({ stats }) {
  const [home, away] = SIDES.map((side) => stats[side]?.possession);
  if (Math.abs(home + away - 100) > ROUNDING) {
    yield { field: 'stats possession', code: 'possessionSum', values: { home, away, sum: home + away } };
  }
  for (const side of SIDES) {
    const { shots, shotsOnTarget } = stats[side] ?? {};
    if (shotsOnTarget > shots) {
      yield { field: `stats ${side} shotsOnTarget`, code: 'moreOnTarget', values: { shots, shotsOnTarget } };
    }
  }
}
