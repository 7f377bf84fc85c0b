import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectHasMatches } from '../../redux/feed';
import { selectCurrentMatch } from '../../redux/tournament';

const roundOf = (match) => match?.group ?? match?.stage;

/**
 * The match that Tables opens on: where the tournament was when the fan came to this tab. It changes only on a
 * return from another tab, and only to another group or round, so that a whistle moves nothing under a finger.
 */
export function useOpeningMatch() {
  const navigation = useNavigation();
  const { key } = useRoute();
  const store = useStore();
  const hasMatches = useSelector(selectHasMatches);
  const [opening, setOpening] = useState(() => selectCurrentMatch(store.getState()));
  if (hasMatches && !opening) setOpening(selectCurrentMatch(store.getState()));

  useEffect(() => {
    const isOnAnotherTab = ({ routes, index } = navigation.getState()) => routes[index].key !== key;
    let wasAway = isOnAnotherTab();
    function catchUp() {
      const current = selectCurrentMatch(store.getState());
      if (wasAway) setOpening((shown) => (roundOf(shown) === roundOf(current) ? shown : current));
    }
    const stops = [
      navigation.addListener('blur', () => (wasAway = isOnAnotherTab())),
      navigation.addListener('focus', catchUp),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, key, store]);

  return opening;
}
