import { useSelector } from 'react-redux';
import { selectAnswer } from '../../redux/feed';

/** The last good answer to a path. */
export const useAnswer = (path) => useSelector((state) => selectAnswer(state, path));
