import { View } from 'react-native';
import { Note, Row, Text, useWording } from '../../components/common';
import { themedStyles } from '../../theme';

const FIELDS = ['possession', 'shots', 'shotsOnTarget', 'corners', 'fouls', 'yellow', 'red'];

export function Statistics({ match, detail: { stats } }) {
  const styles = useStyles();
  const { t, side } = useWording();
  if (stats.length === 0) return <Note>{t('match.noStatistics')}</Note>;
  const sides = [match.homeTeamId, match.awayTeamId].map((id) => stats.find(({ teamId }) => teamId === id));

  return FIELDS.map((field) => {
    const [home, away] = sides.map((team) => team?.[field]);
    const title = t(`stats.${field}`);
    const label = `${title}: ${side(match, 'home')} ${home ?? '–'}, ${side(match, 'away')} ${away ?? '–'}`;
    return (
      <Row key={field} accessible aria-label={label} style={styles.row}>
        <View style={styles.line}>
          <Text variant="title" style={styles.value}>
            {home ?? '–'}
          </Text>
          <Text variant="name" tone="muted" style={styles.title}>
            {title}
          </Text>
          <Text variant="title" style={[styles.value, styles.right]}>
            {away ?? '–'}
          </Text>
        </View>
        {home + away > 0 && (
          <View style={styles.bars}>
            <View style={[styles.homeBar, { flex: home }]} />
            <View style={[styles.awayBar, { flex: away }]} />
          </View>
        )}
      </Row>
    );
  });
}

const useStyles = themedStyles((roles) => ({
  row: { flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center', gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 32 },
  right: { textAlign: 'right' },
  title: { flex: 1, textAlign: 'center' },
  bars: { flexDirection: 'row', height: 4, borderRadius: 2, overflow: 'hidden' },
  homeBar: { backgroundColor: roles.primary },
  awayBar: { backgroundColor: roles.accent },
}));
