// In place of the navigator's own view, which switches `pointerEvents` on both tabs at each change. For that
// a browser restyles and repaints every element in them. Here the chosen tab only covers the others.
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabBar } from './TabBar';

export function TabScenes({ state, descriptors, navigation }) {
  const isCovered = !useIsFocused();
  const chosenKey = state.routes[state.index].key;
  const [visited, setVisited] = useState([]);
  const isDrawn = ({ key }) =>
    key === chosenKey || visited.includes(key) || state.preloadedRouteKeys.includes(key);
  if (!visited.includes(chosenKey)) setVisited([...visited, chosenKey]);

  return (
    <View style={[styles.whole, isCovered && styles.skipped]}>
      <View style={styles.whole}>
        {state.routes.filter(isDrawn).map(({ key }) => (
          <View
            key={key}
            aria-hidden={key !== chosenKey}
            style={[styles.scene, key !== chosenKey && styles.behind]}
          >
            {descriptors[key].render()}
          </View>
        ))}
      </View>
      <TabBar state={state} navigation={navigation} />
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, contain: 'strict' },
  scene: { position: 'absolute', width: '100%', height: '100%', contain: 'strict' },
  behind: { zIndex: -1 },
  // A screen that opens over the tabs restyles all that is under it.
  skipped: { contentVisibility: 'hidden' },
});
