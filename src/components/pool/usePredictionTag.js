import { shallowEqual, useSelector } from 'react-redux';
import { pickScore } from '../../i18n/poolWording';
import { isSettled } from '../../pool';
import { selectPrediction, selectSetAside } from '../../redux';
import { useWording } from '../common/useWording';

function tagFor(prediction, t) {
  const score = pickScore(prediction);
  const label = t('pool.yours', { score });
  if (!isSettled(prediction)) return { title: score, label, kind: 'good', icon: 'edit-2' };
  const count = prediction.points;
  return {
    title: `${score} · ${t('pool.shortPoints', { count })}`,
    label: `${label}, ${t('pool.points', { count })}`,
    kind: count > 0 ? 'good' : 'plain',
    icon: 'edit-2',
  };
}

/** A Tag's props for the fan's prediction in a match's row, with a `label` to read out. Undefined if there is none. */
export function usePredictionTag(id) {
  const { t } = useWording();
  const [prediction, hasSetAside] = useSelector(
    (state) => [selectPrediction(state, id), Boolean(selectSetAside(state, id))],
    shallowEqual,
  );
  if (prediction) return tagFor(prediction, t);
  if (!hasSetAside) return undefined;
  return { title: t('pool.setAsideShort'), label: t('pool.setAsideTag'), kind: 'warning', icon: 'edit-2' };
}
