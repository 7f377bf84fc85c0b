import { StyleSheet } from 'react-native';
import { Text } from '../common/Text';
import { useCalendar } from '../common/useCalendar';

/** A time between two crests. Its “p. m.” is small, so that “10:00 p. m.” fits there. */
export function KickoffTime({ instant }) {
  const [, clock, halfDay] = /^(.*?)(\s\D+)?$/.exec(useCalendar().time(instant));
  return (
    <Text variant="title" style={styles.clock}>
      {clock}
      {halfDay && <Text style={styles.halfDay}>{halfDay}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({ clock: { fontSize: 15 }, halfDay: { fontSize: 11, lineHeight: 15 } });
