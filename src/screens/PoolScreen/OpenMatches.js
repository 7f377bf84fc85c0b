import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { FeedList } from '../../components/feed';
import { itemsByDay } from '../../components/football';
import { matchLineHeight, PredictionsProblem } from '../../components/pool';
import { paths } from '../../feed';
import { createStableSelector } from '../../redux/createStableSelector';
import { selectMatchesById } from '../../redux/feed';
import { selectOpenIds } from '../../redux/pool';
import { selectCalendar } from '../../redux/settings';
import { useTextScale } from '../../theme';
import { Day, DAY_HEIGHT } from './Day';
import { EntryRow } from './EntryRow';
import { NoneOpen } from './NoneOpen';
import { SaveBar } from './SaveBar';
import { Summary } from './Summary';

const selectItems = createStableSelector(
  [selectOpenIds, selectMatchesById, selectCalendar],
  (ids, matches, calendar) =>
    itemsByDay(
      ids.map((id) => matches[id]),
      calendar,
    ),
);

/** The open matches, one line each. One at a time is open for entry, and a usual score moves on to the next. */
export const OpenMatches = memo(function OpenMatches() {
  const store = useStore();
  const list = useRef(null);
  const items = useSelector(selectItems);
  const rowHeight = matchLineHeight(useTextScale());
  const [openId, setOpenId] = useState(null);

  const toggle = useCallback((id) => setOpenId((current) => (current === id ? null : id)), []);
  const moveOn = useCallback(
    (id) => {
      const ids = selectOpenIds(store.getState());
      setOpenId(ids[ids.indexOf(id) + 1] ?? null);
    },
    [store],
  );

  // The open row goes second from the top, so that its inputs stay in one place and the last score stays in view.
  useEffect(() => {
    if (!openId) return;
    const current = selectItems(store.getState());
    const above = current.slice(
      0,
      current.findIndex(({ id }) => id === openId),
    );
    const top = above.reduce((sum, { id }) => sum + (id ? rowHeight : DAY_HEIGHT), 0);
    list.current.scrollToOffset({ offset: Math.max(0, top - rowHeight - DAY_HEIGHT) });
  }, [openId, rowHeight, store]);

  const renderItem = ({ item: { id, instant } }) =>
    id ? (
      <EntryRow id={id} isOpen={id === openId} onToggle={toggle} onUsualScore={moveOn} />
    ) : (
      <Day instant={instant} />
    );

  return (
    <>
      <Summary />
      <FeedList
        ref={list}
        testID="pool"
        path={paths.matches}
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={PredictionsProblem}
        ListEmptyComponent={items.length === 0 ? NoneOpen : null}
        initialNumToRender={10}
        maxToRenderPerBatch={10}
        windowSize={2}
      />
      <SaveBar />
    </>
  );
});
