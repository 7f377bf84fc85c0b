import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshByHand, selectAnswer, selectCalendar, selectToday, selectWording, watchPath } from '../redux';

export const useWording = () => useSelector(selectWording);

export const useCalendar = () => useSelector(selectCalendar);

/** Words an instant as its time, with its date unless that is today. */
export function useWhen() {
  const calendar = useCalendar();
  const today = useSelector(selectToday);
  return (instant) =>
    calendar.day(instant) === today
      ? calendar.time(instant)
      : `${calendar.shortDay(instant)} ${calendar.time(instant)}`;
}

/** The last good answer to a path. */
export const useAnswer = (path) => useSelector((state) => selectAnswer(state, path));

/** Keeps a path, if there is one, fresh while this screen is in front. */
export function useWatched(path) {
  const dispatch = useDispatch();
  useFocusEffect(useCallback(() => (path ? dispatch(watchPath(path)) : undefined), [dispatch, path]));
}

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
