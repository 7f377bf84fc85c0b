import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { isUnderWay } from '../../../contract';
import { paths } from '../../feed';
import { selectMatches, selectTables } from '../../redux';
import { Heading } from '../common/Heading';
import { Note } from '../common/Note';
import { useWording } from '../common/useWording';
import { Awaiting } from '../feed/Awaiting';
import { MatchRow } from './MatchRow';
import { Legend, StandingsCard } from './StandingsCard';

/** One group's table inside another screen, under the scores of its matches in play other than `exceptId`. */
export function GroupTable({ group, exceptId }) {
  const { t } = useWording();
  const tables = useSelector(selectTables);
  const playingIds = useSelector(
    (state) =>
      selectMatches(state)
        .filter((match) => match.group === group && match.id !== exceptId && isUnderWay(match))
        .map(({ id }) => id),
    shallowEqual,
  );
  if (!tables) return <Awaiting path={paths.standings} />;
  const table = tables.groups.find((one) => one.group === group);
  if (!table) return <Note>{t('tables.noGroups')}</Note>;
  return (
    <View testID="group-table">
      {playingIds.length > 0 && <Heading title={t('match.alsoPlaying')} tone="live" />}
      {playingIds.map((id) => (
        <MatchRow key={id} id={id} />
      ))}
      <View style={styles.table}>
        <StandingsCard table={table} />
        <Legend marks={tables.marks.filter((mark) => table.lines.some((line) => line.mark === mark))} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ table: { paddingTop: 10 } });
