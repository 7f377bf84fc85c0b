import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { FeedImage } from './FeedImage';
import { Icon } from '../common/Icon';
import { ImagePlaceholder } from './ImagePlaceholder';
import { useImageSupply } from './useImageSupply';

/**
 * An article's picture, which loads only while the fan is looking at its screen. Until then it shows
 * the `preview` if the phone has that, or a grey placeholder.
 */
export function Picture({ address, preview, ...look }) {
  const { want } = useImageSupply('pictures');
  useFocusEffect(useCallback(() => (address ? want(address) : undefined), [want, address]));
  return (
    <FeedImage kind="pictures" address={address} {...look}>
      <FeedImage kind="pictures" address={preview} {...look}>
        <ImagePlaceholder style={look.style}>
          <Icon name="image" tone="outline" />
        </ImagePlaceholder>
      </FeedImage>
    </FeedImage>
  );
}
