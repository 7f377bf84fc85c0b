import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isUnderWay } from '../../../../contract';
import { selectShownMatch } from '../../../redux';
import { themedStyles } from '../../../theme';
import { CloseUp } from './CloseUp';
import { Miniature } from './Miniature';

/** One card of the bracket. It is given `pathTeamId` only if it is on that team's path, or `isAhead` on it. */
export const BracketMatch = memo(function BracketMatch({
  id,
  frame,
  isWhole,
  pathTeamId,
  isAhead,
  onPathChange,
  onZoom,
}) {
  const styles = useStyles();
  const match = useSelector((state) => selectShownMatch(state, id));
  if (!match) return null;
  const isOnPath = Boolean(pathTeamId);
  return (
    <View
      testID={`bracket-${id}`}
      aria-selected={isOnPath && !isAhead}
      style={[
        styles.card,
        frame,
        isWhole && styles.small,
        isUnderWay(match) && styles.live,
        isOnPath && styles.onPath,
        isOnPath && isWhole && styles.smallOnPath,
        isAhead && styles.ahead,
      ]}
    >
      {isWhole ? (
        <Miniature match={match} isAhead={isAhead} onZoom={onZoom} />
      ) : (
        <CloseUp match={match} pathTeamId={pathTeamId} isAhead={isAhead} onPathChange={onPathChange} />
      )}
    </View>
  );
});

const useStyles = themedStyles((roles) => ({
  card: {
    position: 'absolute',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: roles.divider,
    backgroundColor: roles.surface,
  },
  // Miniatures touch, so only a clear border shows who plays whom.
  small: { borderColor: roles.outline },
  live: { borderColor: roles.live },
  // Above the veil.
  onPath: { zIndex: 2, overflow: 'hidden', borderWidth: 2, borderColor: roles.accentText },
  // A miniature has no room for a thicker border.
  smallOnPath: { overflow: 'visible', borderWidth: 1, backgroundColor: roles.accentSoft },
  ahead: { borderStyle: 'dashed', backgroundColor: roles.surface },
}));
