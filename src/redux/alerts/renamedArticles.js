// Finds an article again after its file, and so its id, has been renamed.
import { storyKeyOf } from '../../alerts';
import { selectListedArticles } from '../feed';

const findListed = (state, matches) => selectListedArticles(state)?.find(matches);

/** Undefined if another listed article has the same key, and could be taken for this one. */
export function selectStoryKey(state, id) {
  const article = findListed(state, (listed) => listed.id === id);
  const storyKey = article && storyKeyOf(article);
  return findListed(state, (listed) => listed !== article && storyKeyOf(listed) === storyKey)
    ? undefined
    : storyKey;
}

export const selectCurrentArticleId = (state, { id, storyKey }) =>
  findListed(state, (listed) => listed.id === id)?.id ??
  findListed(state, (listed) => storyKeyOf(listed) === storyKey)?.id ??
  id;
