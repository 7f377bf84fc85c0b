// A bare <img>: react-native-web's Image draws three times, and loads each file twice.
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { useKeptImage } from './useKeptImage';

export function FeedImage({ kind, address, style, label = '', isWhole, children }) {
  const { uri, onError } = useKeptImage(kind, address);
  if (!uri) return children;
  return createElement('img', {
    testID: 'image',
    src: uri,
    alt: label,
    draggable: false,
    style: [styles.image, style, isWhole && styles.whole],
    onError,
  });
}

const styles = StyleSheet.create({
  image: { boxSizing: 'border-box', flexShrink: 0, objectFit: 'cover', borderStyle: 'solid', borderWidth: 0 },
  whole: { aspectRatio: 'auto' },
});
