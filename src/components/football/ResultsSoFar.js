import { View } from 'react-native';
import { SIDES } from '../../../contract';
import { GUTTER, themedStyles, useTextScale } from '../../theme';
import { Heading } from '../common/Heading';
import { TeamResults } from './TeamResults';
import { useWording } from '../common/useWording';

/** Each side's results in the tournament, side by side, from the matches that the phone has. */
export function ResultsSoFar({ match }) {
  const styles = useStyles();
  const { t } = useWording();
  const { isLargeText } = useTextScale();
  const teamIds = SIDES.map((side) => match[`${side}TeamId`]).filter(Boolean);
  if (teamIds.length === 0) return null;
  return (
    <>
      <Heading title={t('match.resultsSoFar')} />
      <View testID="results-so-far" style={[styles.sides, !isLargeText && styles.sideBySide]}>
        {teamIds.map((teamId) => (
          <TeamResults key={teamId} teamId={teamId} style={!isLargeText && styles.half} />
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((roles) => ({
  sides: { gap: GUTTER, padding: GUTTER, backgroundColor: roles.surface },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
}));
