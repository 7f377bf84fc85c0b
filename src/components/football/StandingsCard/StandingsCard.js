import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sameJson } from '../../../sameJson';
import { TARGET, useTextScale } from '../../../theme';
import { LiveDot } from '../LiveDot';
import { Text } from '../../common/Text';
import { useWording } from '../../common/useWording';
import { Cells, textLimit } from './Cells';
import { StandingRow } from './StandingRow';
import { CARD_GAP, useStyles } from './styles';

// Below this width a name does not fit beside eight columns, and the team's code stands in.
const WIDTH_FOR_NAMES = 360;

function heightsFor({ fontScale, isLargeText }) {
  const scale = Math.max(1, Math.min(fontScale, textLimit(isLargeText)));
  return isLargeText
    ? { caveat: Math.ceil(9 + 32 * scale), head: Math.ceil(14 + 40 * scale), row: Math.ceil(16 + 36 * scale) }
    : { caveat: 27, head: 40, row: TARGET };
}

/** The height of a group's card, known ahead so that a list can open at any group. */
export function standingsCardHeight({ lines, caveat }, scale) {
  const heights = heightsFor(scale);
  return (caveat ? heights.caveat : 0) + heights.head + lines.length * heights.row + CARD_GAP;
}

/** One of `selectTables`' tables: a group's, or with no `group` that of the thirds. */
export const StandingsCard = memo(function StandingsCard({ table: { group, lines, caveat } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const wording = useWording();
  const { width } = useWindowDimensions();
  const scale = useTextScale();
  const heights = heightsFor(scale);
  const isStacked = scale.isLargeText;
  const { t } = wording;
  return (
    <View testID={`table-${group ?? 'thirds'}`} style={styles.card}>
      {caveat && (
        <View style={[styles.caveat, { height: heights.caveat }]}>
          <LiveDot />
          <Text variant="label" tone="live" maxFontSizeMultiplier={textLimit(isStacked)} style={styles.name}>
            {t(`tables.${caveat}`)}
          </Text>
        </View>
      )}
      <View style={[styles.line, isStacked && styles.stacked, { height: heights.head }]}>
        <Text
          role="heading"
          variant="title"
          tone="primary"
          maxFontSizeMultiplier={textLimit(isStacked)}
          style={styles.team}
        >
          {group ? wording.group(group) : t('tables.thirdsShort')}
        </Text>
        <Cells tone="muted" valueOf={(column) => t(`columns.${column}`)} isStacked={isStacked} />
      </View>
      {lines.map((line) => (
        <StandingRow
          key={line.teamId}
          line={line}
          wording={wording}
          showsName={isStacked || width >= WIDTH_FOR_NAMES}
          showsGroup={!group}
          isStacked={isStacked}
          minHeight={heights.row}
          onOpen={(id) => navigation.navigate('Team', { id })}
        />
      ))}
    </View>
  );
}, sameJson);
