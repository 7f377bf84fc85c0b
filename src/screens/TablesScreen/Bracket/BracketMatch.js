import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isInPlay } from '../../../../contract';
import { selectShownMatch } from '../../../redux/tournament';
import { themedStyles } from '../../../theme';
import { CloseUp } from './CloseUp';
import { Miniature } from './Miniature';

/** One card of the bracket. It is given `pathTeamId` only if it is on that team's path. */
export const BracketMatch = memo(function BracketMatch({
  id,
  frame,
  isWhole,
  pathTeamId,
  onTeamPress,
  onZoom,
}) {
  const styles = useStyles();
  const match = useSelector((state) => selectShownMatch(state, id));
  if (!match) return null;
  const isOnPath = Boolean(pathTeamId);
  return (
    <View
      testID={`bracket-${id}`}
      aria-selected={isOnPath}
      style={[
        styles.card,
        frame,
        isInPlay(match) && styles.live,
        isOnPath && styles.onPath,
        isOnPath && isWhole && styles.smallOnPath,
      ]}
    >
      {isWhole ? (
        <Miniature match={match} onZoom={onZoom} />
      ) : (
        <CloseUp match={match} pathTeamId={pathTeamId} onTeamPress={onTeamPress} />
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
  live: { borderColor: roles.live },
  // Above the veil.
  onPath: { zIndex: 2, overflow: 'hidden', borderWidth: 2, borderColor: roles.accentText },
  // A miniature has no room for a thicker border.
  smallOnPath: { overflow: 'visible', borderWidth: 1, backgroundColor: roles.accentSoft },
}));
