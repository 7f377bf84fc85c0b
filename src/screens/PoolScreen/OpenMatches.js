import { memo, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { FeedList } from '../../components/feed';
import { itemsByDay, layoutsOf } from '../../components/football';
import { matchLineHeight, PredictionsProblem } from '../../components/pool';
import { paths } from '../../feed';
import { createStableSelector, selectCalendar, selectMatchesById, selectOpenIds } from '../../redux';
import { TARGET, useTextScale } from '../../theme';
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
  const [opened, setOpened] = useState(null);
  // The usual height, until a note under the inputs adds to it.
  const [inputsHeight, setInputsHeight] = useState(5 * TARGET);

  const toggle = useCallback(
    (id) => setOpened((current) => (current?.id === id ? null : { id, isByTap: true })),
    [],
  );
  const moveOn = useCallback(
    (id) => {
      const ids = selectOpenIds(store.getState());
      const nextId = ids[ids.indexOf(id) + 1];
      setOpened(nextId ? { id: nextId, isByTap: false } : null);
    },
    [store],
  );

  // A browser does not report a row that only moves, so measured places would go stale as rows open and close.
  const layouts = useMemo(() => {
    const heightOf = ({ id }) => (id ? rowHeight + (id === opened?.id ? inputsHeight : 0) : DAY_HEIGHT);
    return layoutsOf(items.map(heightOf));
  }, [items, rowHeight, inputsHeight, opened]);

  // The open row goes near the top, under the last score. Moving on jumps there, so the inputs stay under the thumb.
  useLayoutEffect(() => {
    if (!opened) return;
    const current = selectItems(store.getState());
    const above = current.slice(
      0,
      current.findIndex(({ id }) => id === opened.id),
    );
    const top = above.reduce((sum, { id }) => sum + (id ? rowHeight : DAY_HEIGHT), 0);
    list.current.scrollToOffset({
      offset: Math.max(0, top - rowHeight - DAY_HEIGHT),
      animated: opened.isByTap,
    });
  }, [opened, rowHeight, store]);

  const renderItem = ({ item: { id, instant } }) =>
    id ? (
      <EntryRow
        id={id}
        isOpen={id === opened?.id}
        onToggle={toggle}
        onUsualScore={moveOn}
        onInputsHeight={setInputsHeight}
      />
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
        getItemLayout={(_, index) => layouts[index]}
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
