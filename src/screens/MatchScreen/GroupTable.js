import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Note, useWording } from '../../components/common';
import { Awaiting, useWatched } from '../../components/feed';
import { Legend, StandingsCard } from '../../components/football';
import { paths } from '../../feed';
import { selectTables } from '../../redux/tournament';

/** The table of a match's group, without leaving the match. */
export function GroupTable({ group }) {
  const { t } = useWording();
  const tables = useSelector(selectTables);
  useWatched(paths.standings);
  if (!tables) return <Awaiting path={paths.standings} />;
  const table = tables.groups.find((one) => one.group === group);
  if (!table) return <Note>{t('tables.noGroups')}</Note>;
  return (
    <View style={styles.table}>
      <StandingsCard table={table} />
      <Legend marks={tables.marks.filter((mark) => table.lines.some((line) => line.mark === mark))} />
    </View>
  );
}

const styles = StyleSheet.create({ table: { paddingTop: 10 } });
