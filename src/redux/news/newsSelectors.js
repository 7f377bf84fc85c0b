import { paths } from '../../feed';
import { selectAnswer } from '../feed';

/** The newspaper's `{name, website, contact, sample}`, or undefined if its feed gives none. */
export const selectPublisher = (state) => selectAnswer(state, paths.publisher);
