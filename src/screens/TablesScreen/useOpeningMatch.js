import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { paths } from '../../feed';
import { selectCurrentMatch, selectUpdatedAt } from '../../redux';
import { MINUTE } from '../../time';

const MINUTES_BETWEEN_VISITS = 10;

const selectUpdatedMinute = (state) => Math.floor((selectUpdatedAt(state, paths.matches) ?? 0) / MINUTE);

const roundOf = (match) => match?.group ?? match?.stage;

/**
 * The match that Tables opens on. It moves on to another group or round only when the scores come after a gap,
 * as they do on a return to this tab or to the app. So a final whistle moves nothing under the fan's finger.
 */
export function useOpeningMatch() {
  const store = useStore();
  const minute = useSelector(selectUpdatedMinute);
  const [last, setLast] = useState(() => ({ minute, opening: selectCurrentMatch(store.getState()) }));
  if (minute !== last.minute) {
    const current = selectCurrentMatch(store.getState());
    const isNewVisit = !last.opening || Math.abs(minute - last.minute) > MINUTES_BETWEEN_VISITS;
    const hasMovedOn = isNewVisit && roundOf(current) !== roundOf(last.opening);
    setLast({ minute, opening: hasMovedOn ? current : last.opening });
  }
  return last.opening;
}
