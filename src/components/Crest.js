import { memo } from 'react';
import { useSelector } from 'react-redux';
import { selectTeam } from '../redux/feed';
import { themedStyles } from '../theme';
import { FeedImage } from './FeedImage';
import { Text } from './Text';
import { useWording } from './useWording';

/** A team's round flag, or its code until there is one. */
export const Crest = memo(function Crest({ teamId, size = 24 }) {
  const styles = useStyles();
  const { code } = useWording();
  const address = useSelector((state) => selectTeam(state, teamId)?.crestUrl);
  return (
    <FeedImage
      shelf="crests"
      address={address}
      style={[styles.crest, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Text
        variant="label"
        tone="muted"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {teamId ? code(teamId) : ''}
      </Text>
    </FeedImage>
  );
});

const useStyles = themedStyles((roles) => ({
  // A white flag needs an edge on a white row.
  crest: { borderWidth: 1, borderColor: roles.divider },
}));
