import { useDispatch, useStore } from 'react-redux';
import { useCalendar, useWording } from '../../../components/common';
import { isSetAside } from '../../../pool';
import { selectOpenIds, selectPredictions } from '../../../redux/pool';
import { issueCode, selectMyName } from '../../../redux/pool/family';
import { dayLines } from '../dayLines';
import { usePoolShare } from '../usePoolShare';

/** A kickoff on the day that the chat is talking about: that of the next prediction to lock, or else the last. */
function kickoffToShow(state) {
  const standing = selectPredictions(state).filter((prediction) => !isSetAside(prediction));
  const isNext = ({ matchId, match }) => !match.awaitingNewTime && selectOpenIds(state).includes(matchId);
  return (standing.find(isNext) ?? standing.at(-1))?.match.kickoffUtc;
}

/** Gives the function that hands the fan's message to the share sheet. */
export function useSendPicks() {
  const dispatch = useDispatch();
  const store = useStore();
  const { t } = useWording();
  const calendar = useCalendar();
  const share = usePoolShare();
  return async () => {
    const code = await dispatch(issueCode());
    if (!code) return;
    const state = store.getState();
    const name = selectMyName(state);
    const kickoff = kickoffToShow(state);
    const lines = kickoff
      ? [t('family.messageDay', { name, day: calendar.longDay(kickoff) }), ...dayLines(state, kickoff)]
      : [t('family.messageEmpty', { name })];
    await share(lines, t('family.messageHint'), code);
  };
}
