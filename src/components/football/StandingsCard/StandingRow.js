import { View } from 'react-native';
import { Crest } from '../Crest';
import { Icon } from '../../common/Icon';
import { LiveDot } from '../LiveDot';
import { Tappable } from '../../common/Tappable';
import { Text } from '../../common/Text';
import { Cells, COLUMNS } from './Cells';
import { Rank } from './Rank';
import { useStyles } from './styles';

export function StandingRow({ line, wording, showsName, showsGroup, isStacked, onOpen }) {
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
      style={[styles.line, styles.row, isStacked && styles.stacked]}
    >
      <View style={styles.team}>
        <Rank mark={mark}>{rank}</Rank>
        <Crest teamId={teamId} size={20} />
        <Text
          variant="figure"
          tone={tone}
          numberOfLines={2}
          maxFontSizeMultiplier={isStacked ? 0 : 1.1}
          style={styles.name}
        >
          {showsName ? team(teamId) : code(teamId)}
        </Text>
        {showsGroup && (
          <Text variant="label" tone="primary" maxFontSizeMultiplier={isStacked ? 0 : 1.1}>
            {line.group}
          </Text>
        )}
        <View style={[styles.signs, showsName && showsGroup && styles.piled]}>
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
