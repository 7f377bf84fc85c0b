import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useWording } from '../../components/common';
import { FeedList } from '../../components/feed';
import { itemsByDay } from '../../components/football';
import { paths } from '../../feed';
import { isPending, isSettled, pickKey } from '../../pool';
import { createStableSelector } from '../../redux/createStableSelector';
import { selectClosedPredictions } from '../../redux/pool';
import { selectCalendar } from '../../redux/settings';
import { Day } from './Day';
import { PredictionRow } from './PredictionRow';
import { Totals } from './Totals';

/** Those that await their result, then the totals, then the rest, each the latest first. */
const selectItems = createStableSelector(
  [selectClosedPredictions, selectCalendar],
  (predictions, calendar) => {
    function section(name, test) {
      const rows = predictions
        .filter(test)
        .map((one) => ({ id: pickKey(one), kickoffUtc: one.match.kickoffUtc }));
      return itemsByDay(rows.reverse(), calendar).map((item) => ({ ...item, key: `${name} ${item.key}` }));
    }
    return [
      ...section('pending', isPending),
      ...(predictions.some(isSettled) ? [{ key: 'totals' }] : []),
      ...section('past', (prediction) => !isPending(prediction)),
    ];
  },
);

function renderItem({ item }) {
  if (item.id) return <PredictionRow predictionKey={item.id} />;
  return item.instant ? <Day instant={item.instant} /> : <Totals />;
}

export const History = memo(function History() {
  const { t } = useWording();
  return (
    <FeedList
      testID="history"
      path={paths.matches}
      data={useSelector(selectItems)}
      renderItem={renderItem}
      initialNumToRender={6}
      empty={{ icon: 'clock', title: t('pool.noHistory'), body: t('pool.noHistoryHint') }}
    />
  );
});
