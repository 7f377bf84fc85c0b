import { useDispatch, useStore } from 'react-redux';
import { useCalendar, useWording } from '../../../components/common';
import { pickLine } from '../../../i18n/poolWording';
import { isSetAside, isSettled } from '../../../pool';
import { writeCode } from '../../../pool/family';
import { selectOpenIds, selectPredictions, sendPicks } from '../../../redux';
import { usePoolShare } from '../usePoolShare';

/** The predictions of the day that the chat is talking about: that of the next one to lock, or else the last. */
function predictionsToList(state, calendar) {
  const standing = selectPredictions(state).filter((prediction) => !isSetAside(prediction));
  const isNext = ({ matchId, match }) => !match.awaitingNewTime && selectOpenIds(state).includes(matchId);
  const dayOf = ({ match }) => calendar.day(match.kickoffUtc);
  const next = standing.find(isNext) ?? standing.at(-1);
  return standing.filter((prediction) => dayOf(prediction) === dayOf(next));
}

/** Gives the function that hands the fan's message to the share sheet. */
export function useSendPicks() {
  const dispatch = useDispatch();
  const store = useStore();
  const wording = useWording();
  const { t } = wording;
  const calendar = useCalendar();
  const share = usePoolShare();

  const lineOf = (prediction) =>
    pickLine(prediction, wording) +
    (isSettled(prediction) ? ` (${t('pool.points', { count: prediction.points })})` : '');

  function send(message) {
    const { name } = message;
    const listed = predictionsToList(store.getState(), calendar);
    const title =
      listed.length > 0
        ? t('family.messageDay', { name, day: calendar.longDay(listed[0].match.kickoffUtc) })
        : t('family.messageEmpty', { name });
    const way = [t('screens.More'), t('screens.Pool'), t('family.title'), t('family.paste')].join(' → ');
    return share([title, ...listed.map(lineOf)], t('family.messageHint', { way }), writeCode(message));
  }
  return () => dispatch(sendPicks(send));
}
