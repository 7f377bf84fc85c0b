import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { watchPath } from '../redux/feed';

/** Keeps a path, if there is one, fresh while this screen is in front. */
export function useWatched(path) {
  const dispatch = useDispatch();
  useFocusEffect(useCallback(() => (path ? dispatch(watchPath(path)) : undefined), [dispatch, path]));
}
