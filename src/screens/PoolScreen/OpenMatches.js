import { memo } from 'react';
import { useSelector } from 'react-redux';
import { FeedList } from '../../components/feed';
import { itemsByDay } from '../../components/football';
import { paths } from '../../feed';
import { createStableSelector } from '../../redux/createStableSelector';
import { selectMatchesById } from '../../redux/feed';
import { selectOpenIds } from '../../redux/pool';
import { selectCalendar } from '../../redux/settings';
import { Day } from './Day';
import { EntryRow } from './EntryRow';
import { NoneOpen } from './NoneOpen';
import { ProgressBar } from './ProgressBar';
import { Summary } from './Summary';

const selectItems = createStableSelector(
  [selectOpenIds, selectMatchesById, selectCalendar],
  (ids, matches, calendar) =>
    itemsByDay(
      ids.map((id) => matches[id]),
      calendar,
    ),
);

const renderItem = ({ item }) => (item.id ? <EntryRow id={item.id} /> : <Day instant={item.instant} />);

export const OpenMatches = memo(function OpenMatches() {
  return (
    <>
      <FeedList
        testID="pool"
        path={paths.matches}
        data={useSelector(selectItems)}
        renderItem={renderItem}
        ListHeaderComponent={Summary}
        ListEmptyComponent={NoneOpen}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
      />
      <ProgressBar />
    </>
  );
});
