import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { refreshByHand } from '../../redux';

/** `path` may be a list of paths. */
export function useRefresh(path) {
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await dispatch(refreshByHand([path].flat()));
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
