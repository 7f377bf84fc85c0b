import { View } from 'react-native';
import { Crest } from '../Crest';
import { Icon } from '../../common/Icon';
import { LiveDot } from '../LiveDot';
import { Tappable } from '../../common/Tappable';
import { Text } from '../../common/Text';
import { Cells, COLUMNS, textLimit } from './Cells';
import { Rank } from './Rank';
import { useStyles } from './styles';

export function StandingRow({ line, wording, showsName, showsGroup, isStacked, minHeight, onOpen }) {
  const styles = useStyles();
  const { t, team, code } = wording;
  const { teamId, rank, figures, mark, placesGained, isPlaying } = line;
  const direction = placesGained > 0 ? 'up' : 'down';
  const tone = mark === 'out' ? 'muted' : 'text';
  const label = [
    `${rank}. ${team(teamId)}`,
    showsGroup && wording.group(line.group),
    mark && t(`tables.marks.${mark}`),
    placesGained && t(`tables.${direction}`, { places: Math.abs(placesGained) }),
    isPlaying && t('tables.playing'),
    ...COLUMNS.map((column) => `${t(`stats.${column}`)} ${figures[column]}`),
  ];
  const valueOf = (column) => `${column === 'goalDiff' && figures[column] > 0 ? '+' : ''}${figures[column]}`;
  return (
    <Tappable
      testID="standing"
      label={label.filter(Boolean).join(', ')}
      onPress={() => onOpen(teamId)}
      style={[styles.line, styles.row, isStacked && styles.stacked, { minHeight }]}
    >
      <View style={styles.team}>
        <Rank mark={mark}>{rank}</Rank>
        <Crest teamId={teamId} size={20} />
        <View style={styles.names}>
          <Text
            variant="figure"
            tone={tone}
            numberOfLines={isStacked ? 1 : 2}
            maxFontSizeMultiplier={textLimit(isStacked)}
            style={styles.name}
          >
            {showsName ? team(teamId) : code(teamId)}
          </Text>
          {showsGroup && (
            <Text
              variant="caption"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={isStacked ? 1.7 : 1}
              style={styles.group}
            >
              {wording.group(line.group)}
            </Text>
          )}
        </View>
        <View style={[styles.signs, showsGroup && !isStacked && styles.piled]}>
          {placesGained !== 0 && (
            <Icon name={`arrow-${direction}`} size={13} tone={placesGained > 0 ? 'accentText' : 'danger'} />
          )}
          {isPlaying && <LiveDot />}
        </View>
      </View>
      <Cells
        valueOf={valueOf}
        tone={tone}
        pointsTone={line.isProvisional ? 'live' : tone}
        isStacked={isStacked}
      />
    </Tappable>
  );
}
