import { useCallback, useReducer } from 'react';
import { useSelector } from 'react-redux';
import { Awaiting, Screen } from '../../components/feed';
import { paths } from '../../feed';
import { selectHasMatches } from '../../redux';
import { FilterChips } from './FilterChips';
import { FixtureList } from './FixtureList';

function withChange(filters, change) {
  const next = { ...filters, ...change };
  return next.group || next.round ? next : { ...next, timesCleared: filters.timesCleared + 1 };
}

export function FixturesScreen() {
  const [filters, change] = useReducer(withChange, { group: null, round: null, timesCleared: 0 });
  const setGroup = useCallback((group) => change({ group }), []);
  const setRound = useCallback((round) => change({ round }), []);
  const hasMatches = useSelector(selectHasMatches);
  return (
    <Screen path={paths.matches}>
      <FilterChips
        group={filters.group}
        round={filters.round}
        onGroupChange={setGroup}
        onRoundChange={setRound}
      />
      {hasMatches ? <FixtureList {...filters} /> : <Awaiting path={paths.matches} />}
    </Screen>
  );
}
