import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sameJson } from '../../../sameJson';
import { useTextScale } from '../../../theme';
import { LiveDot } from '../LiveDot';
import { Text } from '../../common/Text';
import { useWording } from '../../common/useWording';
import { Cells } from './Cells';
import { StandingRow } from './StandingRow';
import { useStyles } from './styles';

// Below this width a name does not fit beside eight columns, and the team's code stands in.
const WIDTH_FOR_NAMES = 360;

/** One of `selectTables`' tables: a group's, or with no `group` that of the thirds. */
export const StandingsCard = memo(function StandingsCard({ table: { group, lines, caveat } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const wording = useWording();
  const { width } = useWindowDimensions();
  const isStacked = useTextScale().isLargeText;
  const { t } = wording;
  return (
    <View testID={`table-${group ?? 'thirds'}`} style={styles.card}>
      {caveat && (
        <View style={styles.caveat}>
          <LiveDot />
          <Text variant="label" tone="live" style={styles.name}>
            {t(`tables.${caveat}`)}
          </Text>
        </View>
      )}
      <View style={[styles.line, styles.head, isStacked && styles.stacked]}>
        <Text role="heading" variant="title" tone="primary" style={styles.team}>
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
          onOpen={(id) => navigation.navigate('Team', { id })}
        />
      ))}
    </View>
  );
}, sameJson);
