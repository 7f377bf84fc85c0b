// The only images in the app. They draw files that the feed client fetched, never an address.
import { useState } from 'react';
import { Image } from 'react-native';
import { useKeptImage } from './useKeptImage';

// A browser's load event does not give the image's size.
const measureInBrowser = (uri) =>
  new Promise((resolve) => {
    const image = Object.assign(new window.Image(), { src: uri, onload: () => resolve(image) });
  });

/** Shows its children until the phone has the image. With `isWhole`, it takes the image's own proportions. */
export function FeedImage({ kind, address, style, label, isWhole, children }) {
  const { uri, onError } = useKeptImage(kind, address);
  const [shape, setShape] = useState(null);
  if (!uri) return children;
  async function takeShape({ nativeEvent }) {
    const { width, height } = nativeEvent.source ?? (await measureInBrowser(uri));
    setShape({ aspectRatio: width / height });
  }
  return (
    <Image
      testID="image"
      source={{ uri }}
      style={[style, shape]}
      accessible={Boolean(label)}
      aria-label={label}
      aria-hidden={!label}
      fadeDuration={0}
      onLoad={isWhole ? takeShape : undefined}
      onError={onError}
    />
  );
}
