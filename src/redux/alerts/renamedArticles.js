// Finds an article again after its file, and so its id, has been renamed.
import { storyKeyOf } from '../../alerts';
import { paths } from '../../feed';
import { selectAnswer } from '../feed';

const findListed = (state, matches) => selectAnswer(state, paths.articles)?.find(matches);

export function selectStoryKey(state, id) {
  const article = findListed(state, (listed) => listed.id === id);
  return article && storyKeyOf(article);
}

export const selectCurrentArticleId = (state, { id, storyKey }) =>
  findListed(state, (listed) => listed.id === id)?.id ??
  findListed(state, (listed) => storyKeyOf(listed) === storyKey)?.id ??
  id;
