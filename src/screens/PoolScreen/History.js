import { memo } from 'react';
import { useSelector } from 'react-redux';
import { MessageCard, useWording } from '../../components/common';
import { FeedList } from '../../components/feed';
import { itemsByDay } from '../../components/football';
import { paths } from '../../feed';
import { isSettled, pickKey } from '../../pool';
import {
  createStableSelector,
  selectCalendar,
  selectClosedPredictions,
  selectPredictions,
} from '../../redux';
import { Day } from './Day';
import { PredictionRow } from './PredictionRow';
import { Totals } from './Totals';

/** The latest first, so those that await their result are at the top. */
const selectItems = createStableSelector([selectClosedPredictions, selectCalendar], (predictions, calendar) =>
  itemsByDay(
    predictions.map((one) => ({ id: pickKey(one), kickoffUtc: one.match.kickoffUtc })).reverse(),
    calendar,
  ),
);

const renderItem = ({ item }) =>
  item.id ? <PredictionRow predictionKey={item.id} /> : <Day instant={item.instant} />;

export const History = memo(function History() {
  const { t } = useWording();
  const hasPoints = useSelector((state) => selectPredictions(state).some(isSettled));
  const items = useSelector(selectItems);
  if (items.length === 0)
    return <MessageCard icon="clock" title={t('pool.noHistory')} body={t('pool.noHistoryHint')} />;
  return (
    <FeedList
      testID="history"
      path={paths.matches}
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={hasPoints ? Totals : null}
      initialNumToRender={7}
      maxToRenderPerBatch={10}
      windowSize={2}
    />
  );
});
