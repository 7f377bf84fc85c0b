// The newspaper's own part of an edition: articles, absences, transfers and the jackpot.
import { articleSchema, byId } from '../../contract/index.js';
import { markdownOf } from '../content/articleBody.js';
import { indexed, lazy } from './lookups.js';

const LISTED_ARTICLES = 50;

const newestFirst = (name) => (a, b) => Date.parse(b[name]) - Date.parse(a[name]) || byId(a, b);

const articleRecord = (article) => articleSchema.parse({ ...article, bodyMarkdown: markdownOf(article) });

export function editorialOf(content, { moment, isReplay, players }) {
  const hasCome = (date) => moment.hasReached(Date.parse(date));
  const isKnown = (date) => !isReplay || hasCome(date);

  // An article waits for its hour on the real clock too, so that an embargo holds.
  const articles = content.articles.filter(({ publishedAt }) => hasCome(publishedAt));
  const availability = content.availability.filter(
    ({ updatedAt, until }) => isKnown(updatedAt) && !(until && hasCome(until)),
  );
  const transfers = content.transfers.filter(({ date }) => isKnown(date));
  const jackpot = content.jackpot.find(({ updatedAt }) => isKnown(updatedAt));
  const articlesById = lazy(() => indexed(articles));

  return {
    availability: () =>
      availability
        .toSorted(newestFirst('updatedAt'))
        .map(({ until, ...note }) => ({ ...note, playerName: players().get(note.playerId)?.name })),
    transfers: () => transfers.toSorted(newestFirst('date')),
    articles: () =>
      articles.toSorted(newestFirst('publishedAt')).slice(0, LISTED_ARTICLES).map(articleRecord),
    article: (id) => articlesById().has(id) && articleRecord(articlesById().get(id)),
    jackpot: () => jackpot,
  };
}
