// What counts as news. Goals are read from the scores that every phone polls: asking for a followed
// match's events would tell the server who follows what.
import { hasResult, SIDES } from '../../contract';
import { MINUTE } from '../time';
import { matchTopic, teamTopic } from './topics';

const LONGEST_ABSENCE = 10 * MINUTE;
const MOST_GOALS_AT_ONCE = 5;

/** Whether a change is still news after `silence` ms with no word of it; at the first load that is Infinity. */
export const isFollowingLive = (silence) => silence <= LONGEST_ABSENCE;

/** The goals and the result between two states of one match. */
export function matchHappenings(before, match) {
  // A change to a match that was already over is a correction.
  if (hasResult(before)) return [];

  const topics = [matchTopic(match.id), teamTopic(match.homeTeamId), teamTopic(match.awayTeamId)];
  const target = { screen: 'Match', id: match.id };
  const happenings = SIDES.flatMap((side) => {
    const gained = (match[`${side}Score`] ?? 0) - (before[`${side}Score`] ?? 0);
    const goal = { kind: 'goal', topics: ['goals', ...topics], target, match, side };
    return Array(Math.min(Math.max(gained, 0), MOST_GOALS_AT_ONCE)).fill(goal);
  });
  if (hasResult(match)) {
    const onceKey = `result:${match.id}:${match.homeScore}-${match.awayScore}`;
    happenings.push({ kind: 'result', topics: ['results', ...topics], target, match, onceKey });
  }
  return happenings;
}

/** The important articles that are new between two states of the list. */
export function articleHappenings(before, articles) {
  const known = new Set(before.filter((article) => article.important).map((article) => article.id));
  return articles
    .filter((article) => article.important && !known.has(article.id))
    .map((article) => ({
      kind: 'article',
      topics: ['news'],
      target: { screen: 'Article', id: article.id },
      article,
      onceKey: `article:${article.id}`,
    }));
}
