// Which articles deserve an alert: the important ones, once each.
import { DAY } from '../time';

const LONGEST_NEWS_AGE = DAY;

const timeOf = ({ publishedAt }) => Date.parse(publishedAt);

/** An article's id is its file's name. This stays the same when the file is renamed. */
export const storyKeyOf = (article) => `${timeOf(article)} ${article.title}`;

export function createArticleAlerts() {
  // The ids and story keys of the important articles listed since launch.
  const seen = new Set();

  const isSeen = (article) => seen.has(article.id) || seen.has(storyKeyOf(article));

  function markSeen(articles) {
    for (const article of articles) if (article.important) seen.add(article.id).add(storyKeyOf(article));
  }

  return {
    /** The alerts for a change of the list from `before` to `articles`. With `isBacklog` it is only noted. */
    alertsFor({ before = [], articles }, { now, isBacklog }) {
      markSeen(before);
      const unseen = articles.filter((article) => article.important && !isSeen(article));
      markSeen(articles);
      if (isBacklog) return [];

      // When one article is withdrawn from a full list, an older one takes the last place.
      const isIn = (list, { id }) => list.some((listed) => listed.id === id);
      const hasMovedUp = (article) =>
        !isIn(before, article) &&
        before.some((listed) => !isIn(articles, listed)) &&
        before.every((listed) => timeOf(listed) >= timeOf(article));

      return unseen
        .filter((article) => !hasMovedUp(article) && now - timeOf(article) <= LONGEST_NEWS_AGE)
        .map((article) => ({
          kind: 'article',
          topics: ['news'],
          target: { screen: 'Article', id: article.id, storyKey: storyKeyOf(article) },
          article,
        }));
    },
  };
}
