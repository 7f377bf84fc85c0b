import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openDocument, selectAnswer, selectUnreadFile } from '../../redux';

/** The last good answer to a path, if one is given. What is kept in a file comes a moment later. */
export function useAnswer(path) {
  const dispatch = useDispatch();
  const unreadFile = useSelector((state) => path && selectUnreadFile(state, path));
  useEffect(() => {
    if (unreadFile) dispatch(openDocument(path));
  }, [dispatch, path, unreadFile]);
  return useSelector((state) => (path ? selectAnswer(state, path) : undefined));
}
