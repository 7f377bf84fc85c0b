import { memo } from 'react';
import { useSelector } from 'react-redux';
import { selectTeam } from '../../redux';
import { themedStyles } from '../../theme';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';
import { FeedImage } from '../feed/FeedImage';
import { ImagePlaceholder } from '../feed/ImagePlaceholder';

function TeamCode({ teamId, size, style }) {
  const { code } = useWording();
  return (
    <ImagePlaceholder style={style}>
      <Text
        variant="label"
        tone="muted"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {teamId ? code(teamId) : ''}
      </Text>
    </ImagePlaceholder>
  );
}

/** A team's round flag, or its code until there is one. */
export const Crest = memo(function Crest({ teamId, size = 24 }) {
  const styles = useStyles();
  const address = useSelector((state) => selectTeam(state, teamId)?.crestUrl);
  const style = [styles.crest, { width: size, height: size, borderRadius: size / 2 }];
  return (
    <FeedImage kind="crests" address={address} style={style}>
      <TeamCode teamId={teamId} size={size} style={style} />
    </FeedImage>
  );
});

const useStyles = themedStyles((roles) => ({
  // A white flag needs an edge on a white row.
  crest: { borderWidth: 1, borderColor: roles.divider },
}));
