import { useScrollToTop } from '@react-navigation/native';
import { useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Awaiting } from './Awaiting';
import { MessageCard } from '../common/MessageCard';
import { usePullToRefresh } from './usePullToRefresh';

/** A list of a path's data, which is undefined until it has arrived. `empty` is a MessageCard's props. */
export function FeedList({ path, data, empty, ref, ...props }) {
  const list = useRef(null);
  useImperativeHandle(ref, () => list.current);
  useScrollToTop(list);
  const renderEmpty = () => (data ? <MessageCard {...empty} /> : <Awaiting path={[path].flat()[0]} />);
  return (
    <FlatList
      ref={list}
      data={data}
      refreshControl={usePullToRefresh(path)}
      ListEmptyComponent={data?.length ? null : renderEmpty()}
      style={styles.list}
      contentContainerStyle={styles.content}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A browser that may pan sideways garbles the touches of a swipe between segments.
  list: { touchAction: 'pan-y pinch-zoom' },
  content: { paddingBottom: 24 },
});
