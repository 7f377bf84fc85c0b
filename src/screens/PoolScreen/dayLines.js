import { pickLine } from '../../i18n/poolWording';
import { isSetAside, isSettled } from '../../pool';
import { selectPredictions } from '../../redux/pool';
import { selectCalendar, selectWording } from '../../redux/settings';
import { DAY, kickoffOf } from '../../time';

/** The fan's predictions for the local day that `instant`, as ISO text, falls on. */
export function selectPredictionsOn(state, instant) {
  const calendar = selectCalendar(state);
  const time = Date.parse(instant);
  return selectPredictions(state)
    .filter(
      ({ match }) =>
        Math.abs(kickoffOf(match) - time) < 2 * DAY &&
        calendar.day(match.kickoffUtc) === calendar.day(instant),
    )
    .filter((prediction) => !isSetAside(prediction));
}

/** Those predictions as lines for a chat, each with its points once it has them. */
export function dayLines(state, instant) {
  const wording = selectWording(state);
  return selectPredictionsOn(state, instant).map((prediction) => {
    const points = isSettled(prediction)
      ? ` (${wording.t('pool.points', { count: prediction.points })})`
      : '';
    return pickLine(prediction, wording) + points;
  });
}
