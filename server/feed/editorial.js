// The newspaper's own part of an edition: articles, absences, transfers, the jackpot and its name.
import { articleSchema, byId, headlineSchema } from '../../contract/index.js';
import { markdownOf } from '../content/articleBody.js';
import { contentHash } from '../hash.js';
import { absencesOf } from '../tournament/index.js';
import { indexed, lazy } from './lookups.js';

const LISTED_ARTICLES = 50;

const newestFirst = (records, name) =>
  records
    .map((record) => ({ record, at: Date.parse(record[name]) }))
    .sort((a, b) => b.at - a.at || byId(a.record, b.record))
    .map(({ record }) => record);

function articleRecord(article) {
  const record = articleSchema.parse({ ...article, bodyMarkdown: markdownOf(article) });
  return { ...record, revision: contentHash(JSON.stringify(record)) };
}

// Every goal makes a new edition, so the sorted archive is kept between editions.
const archives = new WeakMap();

function archiveOf(articles) {
  if (!archives.has(articles)) {
    archives.set(articles, { sorted: newestFirst(articles, 'publishedAt'), byId: indexed(articles) });
  }
  return archives.get(articles);
}

export function editorialOf(content, { tournament, isReplay }) {
  const hasCome = (date) => tournament.time.hasReached(Date.parse(date));
  const isKnown = (date) => !isReplay || hasCome(date);

  // An article waits for its hour on the real clock too, so that an embargo holds.
  const isOut = (article) => hasCome(article.publishedAt);
  const archive = archiveOf(content.articles);
  const newest = archive.sorted.findIndex(isOut);
  const listed = lazy(() =>
    newest < 0 ? [] : archive.sorted.slice(newest, newest + LISTED_ARTICLES).map(articleRecord),
  );

  // Dates are compared now, and not when a part is asked for, since they decide how long the edition is valid.
  const notes = content.availability
    .filter(({ updatedAt }) => isKnown(updatedAt))
    .map(({ until, ...note }) => ({ ...note, hasRunOut: Boolean(until) && hasCome(until) }));
  const transfers = content.transfers.filter(({ date }) => isKnown(date));
  const jackpot = content.jackpot.find(({ updatedAt }) => isKnown(updatedAt));

  return {
    availability: () => newestFirst(absencesOf(newestFirst(notes, 'updatedAt'), tournament), 'updatedAt'),
    transfers: () => newestFirst(transfers, 'date'),
    articles: listed,
    headlines: () => listed().map((record) => headlineSchema.parse(record)),
    article(id) {
      const article = archive.byId.get(id);
      return article && isOut(article) && articleRecord(article);
    },
    jackpot: () => jackpot,
    publisher: () => content.publisher[0],
  };
}
