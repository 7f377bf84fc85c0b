import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Awaiting,
  DayHeading,
  FeedList,
  itemsByDay,
  MatchRow,
  matchRowHeight,
  Screen,
  useWording,
} from '../../components';
import { paths } from '../../feed';
import { createStableSelector } from '../../redux';
import { selectHasMatches, selectMatches, selectTeamsById } from '../../redux/feed';
import { selectCalendar, selectToday } from '../../redux/settings';
import { TARGET, useTextScale } from '../../theme';
import { FilterChips } from './FilterChips';
import { fitsFilters } from './filters';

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

const renderItem = ({ item }) =>
  item.id ? <MatchRow id={item.id} /> : <DayHeading instant={item.instant} lines={1} />;

function FixtureList({ group, round }) {
  const { t } = useWording();
  const scale = useTextScale();
  const today = useSelector(selectToday);
  const items = useSelector(useMemo(() => createItemsSelector({ group, round }), [group, round]));
  const rowHeight = matchRowHeight(scale);

  const layouts = useMemo(() => {
    const list = [];
    for (const [index, item] of items.entries()) {
      const above = list.at(-1) ?? { offset: 0, length: 0 };
      list.push({ index, offset: above.offset + above.length, length: item.id ? rowHeight : TARGET });
    }
    return list;
  }, [items, rowHeight]);

  const isFiltered = Boolean(group || round);
  return (
    <FeedList
      // A new key opens the list afresh: at the top of a filter's matches, or at today.
      key={isFiltered ? `${group} ${round}` : today}
      testID="fixtures"
      path={paths.matches}
      data={items}
      renderItem={renderItem}
      getItemLayout={(_, index) => layouts[index]}
      initialScrollIndex={isFiltered ? 0 : openingIndex(items, today)}
      empty={{ icon: 'filter', title: t('fixtures.none'), body: t('fixtures.noneHint') }}
    />
  );
}

export function FixturesScreen() {
  const [group, setGroup] = useState(null);
  const [round, setRound] = useState(null);
  const hasMatches = useSelector(selectHasMatches);
  return (
    <Screen path={paths.matches}>
      <FilterChips group={group} round={round} onGroupChange={setGroup} onRoundChange={setRound} />
      {hasMatches ? <FixtureList group={group} round={round} /> : <Awaiting path={paths.matches} />}
    </Screen>
  );
}
