import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { hasTeam, isInPlay, QUALIFYING_THIRDS } from '../../../contract';
import { Crest, LiveDot, Tappable, Text, useWording } from '../../components';
import { selectMatches } from '../../redux/feed';
import { sameJson } from '../../sameJson';
import { RADIUS, themedStyles, useTextScale } from '../../theme';

const COLUMNS = ['played', 'won', 'drawn', 'lost', 'goalsFor', 'goalsAgainst', 'goalDiff', 'points'];
// Below this width a name does not fit beside eight columns, and the team's code stands in.
const WIDTH_FOR_NAMES = 380;

function placeOf({ rank, thirdRank }) {
  if (rank <= 2) return 'through';
  return thirdRank && thirdRank <= QUALIFYING_THIRDS ? 'bestThird' : null;
}

/** A rank: on a disc if it goes through, in a ring if it is among the best thirds. */
export function Rank({ place, children }) {
  const styles = useStyles();
  return (
    <Text
      variant="label"
      tone={place === 'through' ? 'onAccent' : 'text'}
      allowFontScaling={false}
      style={[styles.rank, styles[place]]}
    >
      {children}
    </Text>
  );
}

function Cells({ valueOf, tone }) {
  const styles = useStyles();
  const { isLargeText } = useTextScale();
  return (
    <View style={[styles.cells, isLargeText && styles.wide]}>
      {COLUMNS.map((column) => (
        <Text
          key={column}
          variant={column === 'points' ? 'label' : 'figure'}
          tone={tone}
          maxFontSizeMultiplier={isLargeText ? 1.7 : 1.1}
          style={styles.cell}
        >
          {valueOf(column)}
        </Text>
      ))}
    </View>
  );
}

function StandingRow({ row, rank }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t, team, code } = useWording();
  const { width } = useWindowDimensions();
  const { isLargeText } = useTextScale();
  const { teamId } = row;
  const isPlaying = useSelector((state) =>
    selectMatches(state).some((match) => isInPlay(match) && hasTeam(match, teamId)),
  );
  const place = placeOf(row);
  const label = [
    `${rank}. ${team(teamId)}`,
    place && t(`tables.${place}`),
    isPlaying && t('tables.playing'),
    ...COLUMNS.map((column) => `${t(`stats.${column}`)} ${row[column]}`),
  ];
  return (
    <Tappable
      testID="standing"
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Team', { id: teamId })}
      style={[styles.line, styles.row, isLargeText && styles.stacked]}
    >
      <View style={styles.team}>
        <Rank place={place}>{rank}</Rank>
        <Crest teamId={teamId} size={22} />
        <Text variant="name" numberOfLines={2} style={styles.name}>
          {width >= WIDTH_FOR_NAMES || isLargeText ? team(teamId) : code(teamId)}
        </Text>
        {isPlaying && <LiveDot />}
      </View>
      <Cells
        valueOf={(column) => (column === 'goalDiff' && row[column] > 0 ? `+${row[column]}` : row[column])}
      />
    </Tappable>
  );
}

/** One group's table, or with no `group` the table of thirds. */
export const StandingsCard = memo(function StandingsCard({ group, rows }) {
  const styles = useStyles();
  const wording = useWording();
  const { isLargeText } = useTextScale();
  return (
    <View testID={`table-${group ?? 'thirds'}`} style={styles.card}>
      <View style={[styles.line, styles.head, isLargeText && styles.stacked]}>
        <Text role="heading" variant="title" tone="primary" style={styles.team}>
          {group ? wording.group(group) : wording.t('tables.thirds')}
        </Text>
        <Cells tone="muted" valueOf={(column) => wording.t(`columns.${column}`)} />
      </View>
      {rows.map((row) => (
        <StandingRow key={row.teamId} row={row} rank={group ? row.rank : row.thirdRank} />
      ))}
    </View>
  );
}, sameJson);

const useStyles = themedStyles((roles) => ({
  card: { marginHorizontal: 8, marginBottom: 10, borderRadius: RADIUS, backgroundColor: roles.surface },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
    paddingRight: 4,
  },
  head: { paddingVertical: 9 },
  row: { minHeight: 48, borderTopWidth: StyleSheet.hairlineWidth, borderColor: roles.divider },
  stacked: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: 6 },
  team: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1, fontSize: 14, lineHeight: 16 },
  cells: { flexDirection: 'row', width: 184 },
  wide: { width: '100%' },
  cell: { flex: 1, textAlign: 'center' },
  rank: {
    minWidth: 20,
    height: 20,
    fontSize: 12,
    lineHeight: 16,
    textAlign: 'center',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    overflow: 'hidden',
  },
  through: { backgroundColor: roles.accent },
  bestThird: { borderColor: roles.accentText },
}));
