import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { paths } from '../feed';
import { selectProblem } from '../redux/feed';
import { loadPicture } from '../redux/images';
import { FeedImage } from './FeedImage';
import { Icon } from './Icon';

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
