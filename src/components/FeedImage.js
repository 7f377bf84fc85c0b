// The only images in the app. They draw data that the feed client fetched, never an address.
import { useCallback, useState } from 'react';
import { Image, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectImage } from '../redux/images';
import { themedStyles } from '../theme';

export function FeedImage({ shelf, address, style, label, children: placeholder }) {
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

const useStyles = themedStyles((roles) => ({
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: roles.divider },
}));
