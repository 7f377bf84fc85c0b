import { FlatList, RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useRoles } from '../theme';
import { MessageCard } from './blocks';
import { Awaiting } from './feedStates';
import { useRefresh } from './hooks';

function usePullToRefresh(path) {
  const { primary, surface } = useRoles();
  return (
    <RefreshControl
      {...useRefresh(path)}
      colors={[primary]}
      tintColor={primary}
      progressBackgroundColor={surface}
    />
  );
}

/** A list of a path's data, which is undefined until it has arrived. `empty` is a MessageCard's props. */
export function FeedList({ path, data, empty, ...props }) {
  return (
    <FlatList
      data={data}
      refreshControl={usePullToRefresh(path)}
      ListEmptyComponent={data ? <MessageCard {...empty} /> : <Awaiting path={path} />}
      style={styles.list}
      contentContainerStyle={styles.content}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      {...props}
    />
  );
}

/** A page that scrolls, with pull to refresh. */
export function FeedPage({ path, children }) {
  return (
    <ScrollView refreshControl={usePullToRefresh(path)} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

export const Page = ({ children }) => (
  <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
);

const styles = StyleSheet.create({
  // A browser that may pan sideways garbles the touches of a swipe between segments.
  list: { touchAction: 'pan-y pinch-zoom' },
  content: { paddingBottom: 24 },
});
