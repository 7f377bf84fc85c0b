// The newspaper's own part of an edition: articles, absences, transfers, the jackpot and its name.
import { articleSchema, byId, hasTeam, headlineSchema } from '../../contract/index.js';
import { markdownOf } from '../content/articleBody.js';
import { contentHash } from '../hash.js';
import { hasStarted } from '../tournament/events.js';
import { playersOf } from '../tournament/players.js';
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

// Every goal makes a new edition, which must not sort the archive again.
const archives = new WeakMap();

function archiveOf(articles) {
  if (!archives.has(articles)) {
    archives.set(articles, { sorted: newestFirst(articles, 'publishedAt'), byId: indexed(articles) });
  }
  return archives.get(articles);
}

/** Each player's newest note. An older one does not return when that one has run out. */
function latestNotes(notes) {
  const latest = new Map();
  for (const note of newestFirst(notes, 'updatedAt')) {
    if (!latest.has(note.playerId)) latest.set(note.playerId, note);
  }
  return [...latest.values()];
}

export function editorialOf(content, { moment, isReplay, matches, players }) {
  const hasCome = (date) => moment.hasReached(Date.parse(date));
  const isKnown = (date) => !isReplay || hasCome(date);
  const showsReturn = (match, { playerId, teamId, updatedAt, expectedReturnMatchId }) =>
    match.id === expectedReturnMatchId ||
    (hasTeam(match, teamId) &&
      Date.parse(match.kickoffUtc) > Date.parse(updatedAt) &&
      playersOf(match).has(playerId));
  const isBack = (note) => matches.some((match) => hasStarted(match) && showsReturn(match, note));

  // An article waits for its hour on the real clock too, so that an embargo holds.
  const isOut = (article) => hasCome(article.publishedAt);
  const archive = archiveOf(content.articles);
  const newest = archive.sorted.findIndex(isOut);
  const listed = lazy(() =>
    newest < 0 ? [] : archive.sorted.slice(newest, newest + LISTED_ARTICLES).map(articleRecord),
  );

  const availability = latestNotes(content.availability.filter(({ updatedAt }) => isKnown(updatedAt))).filter(
    (note) => !(note.until && hasCome(note.until)) && !isBack(note),
  );
  const transfers = content.transfers.filter(({ date }) => isKnown(date));
  const jackpot = content.jackpot.find(({ updatedAt }) => isKnown(updatedAt));

  return {
    availability: () =>
      availability.map(({ until, ...note }) => ({ ...note, playerName: players().get(note.playerId)?.name })),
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
