import { useDeferredValue, useLayoutEffect, useMemo, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useWording } from '../../components/common';
import { FeedList } from '../../components/feed';
import { DayHeading, itemsByDay, layoutsOf, MatchRow, matchRowHeight } from '../../components/football';
import { paths } from '../../feed';
import {
  createStableSelector,
  selectCalendar,
  selectMatches,
  selectTeamsById,
  selectToday,
} from '../../redux';
import { TARGET, useTextScale } from '../../theme';
import { fitsFilters } from './filters';

const FIRST_SCREENFUL = 6;

const createItemsSelector = (filters) =>
  createStableSelector([selectMatches, selectTeamsById, selectCalendar], (matches, teamsById, calendar) =>
    itemsByDay(
      matches.filter((match) => fitsFilters(match, filters, teamsById)),
      calendar,
    ),
  );

/** The heading of today, of the next day with a match, or else of the last one. */
function openingIndex(items, today) {
  const ahead = items.findIndex((item) => item.instant && item.key >= today);
  return ahead >= 0 ? ahead : items.map((item) => Boolean(item.instant)).lastIndexOf(true);
}

/**
 * A key for each item, by its place among its kind, counted from where the list opens. So a filter refills
 * the rows that are drawn, which is much quicker than making new ones.
 */
function keysByPlace(items, opening) {
  const matchesAbove = items.slice(0, opening).filter((item) => item.id).length;
  let [match, day] = [-matchesAbove, matchesAbove - opening];
  return items.map((item) => (item.id ? `match ${match++}` : `day ${day++}`));
}

const renderItem = ({ item }) =>
  item.id ? <MatchRow id={item.id} /> : <DayHeading instant={item.instant} lines={1} />;

export function FixtureList({ group, round, timesCleared }) {
  const { t } = useWording();
  const scale = useTextScale();
  const today = useSelector(selectToday);
  const items = useSelector(useMemo(() => createItemsSelector({ group, round }), [group, round]));
  const rowHeight = matchRowHeight(scale);

  const layouts = useMemo(
    () => layoutsOf(items.map(({ id }) => (id ? rowHeight : TARGET))),
    [items, rowHeight],
  );

  const opening = group || round ? 0 : openingIndex(items, today);
  const keys = useMemo(() => keysByPlace(items, opening), [items, opening]);

  // The tap is answered with what fits on the screen, and the rest follows.
  const filter = `${group} ${round}`;
  const isJustFiltered = useDeferredValue(filter) !== filter && opening === 0;

  const list = useRef(null);
  useLayoutEffect(() => {
    if (group || round) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [group, round]);

  return (
    <FeedList
      // A list can be opened at today, but not scrolled there before it has grown.
      key={`${today} ${timesCleared}`}
      ref={list}
      initialNumToRender={FIRST_SCREENFUL}
      windowSize={3}
      testID="fixtures"
      path={paths.matches}
      data={isJustFiltered ? items.slice(0, FIRST_SCREENFUL) : items}
      renderItem={renderItem}
      getItemLayout={(_, index) => layouts[index]}
      initialScrollIndex={opening}
      keyExtractor={(_, index) => keys[index]}
      empty={{ icon: 'filter', title: t('fixtures.none'), body: t('fixtures.noneHint') }}
    />
  );
}
