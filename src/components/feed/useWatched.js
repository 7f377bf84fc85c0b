import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { watchPath } from '../../redux';

/** Says which paths this screen shows while in front. That makes a request only for what no other will bring. */
export function useWatched(path = []) {
  const dispatch = useDispatch();
  // As text, so that a list made anew at each drawing is still the same one.
  const listed = JSON.stringify([path].flat().filter(Boolean));
  useFocusEffect(
    useCallback(() => {
      const stops = JSON.parse(listed).map((each) => dispatch(watchPath(each)));
      return () => stops.forEach((stop) => stop());
    }, [dispatch, listed]),
  );
}
