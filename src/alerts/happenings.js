// What counts as news. It is read from what every phone hears or polls: asking for a followed match's
// events would tell the server who follows what.
import { hasResult, hasScore, isInPlay } from '../../contract';
import { sameJson } from '../sameJson';
import { DAY, MINUTE } from '../time';
import { goalChanges, tallyOf } from './goalChanges';
import { matchTopic, teamTopic } from './topics';

const LONGEST_ABSENCE = 10 * MINUTE;
// A score that changes this soon after the end shows that the end was a slip. Later, it is a correction.
const LONGEST_FALSE_END = 10 * MINUTE;
const LONGEST_NEWS_LIFE = DAY;

/** Whether a change is still news after `silence` ms with no word of it; at the first load that is Infinity. */
export const isFollowingLive = (silence) => silence <= LONGEST_ABSENCE;

const resultOf = (match) =>
  hasResult(match) && [match.homeScore, match.awayScore, match.homePens, match.awayPens].join();

/** Gives a function that takes each change to a match, as `matchesReceived` has it, and lists its happenings. */
export function createMatchWatcher() {
  // By match: the last tally with a score, and when it was seen to end.
  const tallies = new Map();
  const endings = new Map();

  function stepsOf({ before, match, events }) {
    const earlier = tallies.get(match.id) ?? tallyOf(before);
    const isPlayed = isInPlay(match) || match.status === 'FINISHED';
    // A score that goes missing for a moment takes no goal back.
    const tally = isPlayed && !hasScore(match) ? earlier : tallyOf(match, events);
    if (!events && sameJson(tally.score, earlier.score)) tally.goals = earlier.goals;
    tallies.set(match.id, tally);
    return isPlayed ? goalChanges(earlier, tally) : [];
  }

  return ({ before, match, events, silence }) => {
    const steps = stepsOf({ before: before ?? match, match, events });
    if (!before || !isFollowingLive(silence)) return [];
    if (hasResult(match) && !hasResult(before)) endings.set(match.id, Date.now());
    if (hasResult(match) && !(Date.now() - endings.get(match.id) <= LONGEST_FALSE_END)) return [];

    const topics = [matchTopic(match.id), teamTopic(match.homeTeamId), teamTopic(match.awayTeamId)];
    const target = { screen: 'Match', id: match.id };
    const happenings = steps.map(({ score, ...step }) => ({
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
      const onceKey = `result:${match.id}:${resultOf(match)}`;
      happenings.push({ kind: 'result', topics: ['results', ...topics], target, match, onceKey });
    }
    return happenings;
  };
}

/** The important articles that are new between two states of the list. */
export function articleHappenings(before, articles, now) {
  const timeOf = ({ publishedAt }) => Date.parse(publishedAt);
  const known = new Map(before.map((article) => [article.id, article]));
  // When an article is withdrawn, an older one moves up into the list.
  const hasMovedUp = (article) =>
    !known.has(article.id) &&
    before.length > 0 &&
    before.every((listed) => timeOf(listed) >= timeOf(article));
  return articles
    .filter((article) => article.important && !known.get(article.id)?.important)
    .filter((article) => !hasMovedUp(article) && now - timeOf(article) <= LONGEST_NEWS_LIFE)
    .map((article) => ({
      kind: 'article',
      topics: ['news'],
      target: { screen: 'Article', id: article.id },
      article,
      onceKey: `article:${article.id}`,
    }));
}
