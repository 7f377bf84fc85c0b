// The only images in the app. They draw data that the feed client fetched, never an address.
import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { Image, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { paths } from '../feed';
import { loadPicture, selectImage, selectProblem, selectTeam } from '../redux';
import { themedStyles } from '../theme';
import { useWording } from './hooks';
import { Icon } from './Icon';
import { Text } from './Text';

function FeedImage({ shelf, address, style, label, children: placeholder }) {
  const styles = useStyles();
  const uri = useSelector((state) => selectImage(state, shelf, address));
  const [brokenUri, setBrokenUri] = useState(null);
  const markBroken = useCallback(() => setBrokenUri(uri), [uri]);
  if (!uri || uri === brokenUri) {
    return (
      <View aria-hidden testID="image-placeholder" style={[styles.placeholder, style]}>
        {placeholder}
      </View>
    );
  }
  return (
    <Image
      testID="image"
      source={{ uri }}
      style={style}
      aria-label={label}
      aria-hidden={!label}
      fadeDuration={0}
      onError={markBroken}
    />
  );
}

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

/** An article's picture, or a grey placeholder. It loads only while the fan is looking at its screen. */
export function Picture({ address, style, label }) {
  const dispatch = useDispatch();
  // A picture that failed is tried again once the feed is back.
  const isFeedReachable = useSelector((state) => !selectProblem(state, paths.articles));
  useFocusEffect(
    useCallback(() => {
      if (isFeedReachable) dispatch(loadPicture(address));
    }, [dispatch, address, isFeedReachable]),
  );
  return (
    <FeedImage shelf="pictures" address={address} style={style} label={label}>
      <Icon name="image" tone="outline" />
    </FeedImage>
  );
}

const useStyles = themedStyles((roles) => ({
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: roles.divider },
  // A white flag needs an edge on a white row.
  crest: { borderWidth: 1, borderColor: roles.divider },
}));
