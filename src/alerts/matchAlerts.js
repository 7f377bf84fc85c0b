// Which changes to a match deserve an alert. They are read from what every phone receives, because asking for a
// followed match would tell the server who follows it.
import { hasResult, hasScore, playCounts } from '../../contract';
import { sameJson } from '../sameJson';
import { kickoffOf, MINUTE } from '../time';
import { goalChanges, tallyOf } from './goalChanges';
import { matchTopic, teamTopic } from './topics';

// A score that changes this soon after full time shows that full time was entered by mistake.
// A later change is a correction, and gives no alert.
const FULL_TIME_GRACE = 10 * MINUTE;
const SHORTEST_MATCH = 105 * MINUTE;

const resultOf = (match) =>
  hasResult(match) && [match.homeScore, match.awayScore, match.homePens, match.awayPens].join();

export function createMatchAlerts() {
  // By match: its last tally, and when this phone saw it end.
  const tallies = new Map();
  const endTimes = new Map();

  function goalSteps({ before, match, events }) {
    const earlier = tallies.get(match.id) ?? tallyOf(before ?? match);
    // A score that goes missing for a moment takes no goal back.
    const tally = playCounts(match) && !hasScore(match) ? earlier : tallyOf(match, events);
    if (!events && sameJson(tally.score, earlier.score)) tally.goals = earlier.goals;
    tallies.set(match.id, tally);
    // Nobody scored an awarded result's goals.
    return playCounts(match) && !match.awarded && !before?.awarded ? goalChanges(earlier, tally) : [];
  }

  const hasJustEnded = ({ id }) => endTimes.has(id) && Date.now() - endTimes.get(id) <= FULL_TIME_GRACE;

  return {
    /** The alerts for one change, `{before, match, events}`. With `isBacklog` it is only noted. */
    alertsFor(change, { isBacklog }) {
      const { before, match } = change;
      const steps = goalSteps(change);
      if (!before || isBacklog) return [];
      if (hasResult(match) && !hasResult(before)) endTimes.set(match.id, Date.now());
      if (hasResult(match) && !hasJustEnded(match)) return [];

      const topics = [matchTopic(match.id), teamTopic(match.homeTeamId), teamTopic(match.awayTeamId)];
      const target = { screen: 'Match', id: match.id };
      const alerts = steps.map(({ score, ...step }) => ({
        ...step,
        topics: ['goals', ...topics],
        target,
        match: {
          ...match,
          homeScore: score[match.homeTeamId],
          awayScore: score[match.awayTeamId],
          homePens: null,
        },
      }));
      if (hasResult(match) && resultOf(match) !== resultOf(before)) {
        const kind = match.awarded ? 'awarded' : 'result';
        const onceKey = `${match.id}:${resultOf(match)}`;
        alerts.push({ kind, topics: ['results', ...topics], target, match, onceKey });
      }
      return alerts;
    },

    /** A full time that the phone did not see may be a mistake too, until the match could really have ended. */
    canStillAlert(match, now) {
      if (!hasResult(match)) return true;
      return endTimes.has(match.id) ? hasJustEnded(match) : now < kickoffOf(match) + SHORTEST_MATCH;
    },
  };
}
