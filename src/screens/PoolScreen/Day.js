import { useSelector, useStore } from 'react-redux';
import { IconButton, useCalendar, useWording } from '../../components/common';
import { DayHeading } from '../../components/football';
import { dayLines, selectPredictionsOn } from './dayLines';
import { usePoolShare } from './usePoolShare';

/** A day's heading, which shares all of that day's predictions: open, locked and settled. */
export function Day({ instant }) {
  const store = useStore();
  const { t } = useWording();
  const day = useCalendar().longDay(instant);
  const share = usePoolShare();
  const hasPredictions = useSelector((state) => selectPredictionsOn(state, instant).length > 0);
  const shareDay = () => share([t('pool.sharedDay', { day }), ...dayLines(store.getState(), instant)]);
  return (
    <DayHeading instant={instant} lines={1}>
      {hasPredictions && <IconButton icon="share-2" label={t('pool.shareDay', { day })} onPress={shareDay} />}
    </DayHeading>
  );
}
