import { createSelector } from '@reduxjs/toolkit';
import { paths } from '../../feed';
import { selectAnswer, selectStoredPages } from '../feed';
import { selectBodies } from './bodiesSlice';
import { bodyFileOf, ownerOf } from './bodyFiles';

const isHeadline = ({ bodyMarkdown }) => bodyMarkdown === undefined;

const selectListed = (state) => selectAnswer(state, paths.articles);

/** The listed articles that came without a body, by the file that it goes in, newest first. */
export const selectHeadlinesByFile = createSelector(
  [selectListed],
  (listed = []) => new Map(listed.filter(isHeadline).map((headline) => [bodyFileOf(headline), headline])),
);

export const selectLackingFiles = createSelector([selectHeadlinesByFile, selectBodies], (headlines, bodies) =>
  [...headlines.keys()].filter((file) => bodies[ownerOf(file)]?.file !== file),
);

export const selectListedArticle = (state, id) => selectListed(state)?.find((article) => article.id === id);

/** What the phone has of a listed article's body. Until a correction arrives, that is the text before it. */
export const selectBody = (state, listed) =>
  listed && isHeadline(listed) ? selectBodies(state)[ownerOf(bodyFileOf(listed))] : undefined;

/** How many articles the phone has stored whole: in files, in a list that has the bodies, or as pages. */
export const selectStoredArticleCount = createSelector([selectBodies, selectStoredPages], (bodies, pages) => {
  const filed = Object.values(bodies).filter(({ file, isUnsaved }) => file && !isUnsaved);
  const inList = (pages[paths.articles]?.data ?? []).filter((article) => !isHeadline(article));
  const alone = Object.keys(pages).filter((path) => path.startsWith(`${paths.articles}/`));
  return filed.length + inList.length + alone.length;
});

/** The newspaper's `{name, website, contact, sample}`, or undefined if its feed gives none. */
export const selectPublisher = (state) => selectAnswer(state, paths.publisher);
