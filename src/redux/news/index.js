import { paths } from '../../feed';
import { selectAnswer } from '../feed';

/** Newest first, and without their bodies on a feed that has `/headlines`. */
export const selectListedArticles = (state) => selectAnswer(state, paths.articles);

/** The newspaper's `{name, website, contact, sample}`, or undefined if its feed gives none. */
export const selectPublisher = (state) => selectAnswer(state, paths.publisher);
