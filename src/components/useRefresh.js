import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { refreshByHand } from '../redux/feed';

export function useRefresh(path) {
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await dispatch(refreshByHand(path));
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
