// What the phone holds of each path, wherever it keeps it.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { withTotals } from '../../../contract';
import { idIn, listPathOf, paths, readAnswer } from '../../feed';
import { selectEntries, selectEntryOf, selectKept } from './documents/documentsSlice';
import { selectMatch, selectMatches } from './matchesSlice';
import { selectPage, selectStoredPages } from './pageSlices';

const readPacked = weakMapMemoize((body, path) => {
  try {
    return readAnswer(path, body).data;
  } catch {
    return undefined;
  }
});

const withCachedTotals = weakMapMemoize(withTotals);

/** A pack leaves out the match that a team is playing, and `/totals` counts it. */
function selectWithTotals(state, page) {
  const isAhead = ({ teams }) => teams[page.team.id]?.played > page.stats?.played;
  const row = selectPage(state, paths.totals)?.data.find(isAhead);
  return row ? withCachedTotals(page, row) : page;
}

/** The last good answer to a path. What a document holds is undefined until `openDocument` has read it. */
export function selectAnswer(state, path) {
  const page = selectPage(state, path)?.data;
  const listPath = listPathOf(path);
  if (!listPath) return page;
  const document = selectKept(state, selectEntryOf(state, path))?.data;
  if (listPath === paths.articles) return document ?? page;

  const packed = document?.answers[path] && readPacked(document.answers[path], path);
  if (path.startsWith(paths.teams)) return (page ?? packed) && selectWithTotals(state, page ?? packed);
  // A page comes from the stream or the quick poll, which may have stopped before the match did.
  return packed && page?.match.status !== selectMatch(state, idIn(path))?.status ? packed : (page ?? packed);
}

export const selectTeamsById = createSelector([(state) => selectAnswer(state, paths.teams)], (teams = []) =>
  Object.fromEntries(teams.map((team) => [team.id, team])),
);

export const selectTeam = (state, teamId) => selectTeamsById(state)[teamId];

/** How much of the feed the phone has stored: `{matches, details, squads, articles, pages}`. */
export function selectStoredCounts(state) {
  const pages = selectStoredPages(state);
  const isSaved = (kept) => kept?.file && !kept.isUnsaved;
  const filed = (kind) => selectEntries(state, kind).filter((entry) => isSaved(selectKept(state, entry)));
  const listedWhole = (pages[paths.articles]?.data ?? []).filter(
    ({ bodyMarkdown }) => bodyMarkdown !== undefined,
  );
  const stored = new Set([
    ...Object.keys(pages),
    ...[...filed('articles'), ...filed('packs')].flatMap(({ holds }) => holds),
    ...listedWhole.map(({ id }) => paths.article(id)),
  ]);
  const countUnder = (list) => [...stored].filter((path) => path.startsWith(`${list}/`)).length;
  return {
    matches: selectMatches(state).length,
    details: countUnder(paths.matches),
    squads: countUnder(paths.teams),
    articles: countUnder(paths.articles),
    pages: [...stored].filter((path) => !listPathOf(path)).length,
  };
}

/** Newest first, and without their bodies on a feed that has `/headlines`. */
export const selectListedArticles = (state) => selectAnswer(state, paths.articles);

/** The newspaper's `{name, website, contact, sample}`, or undefined if its feed gives none. */
export const selectPublisher = (state) => selectAnswer(state, paths.publisher);
