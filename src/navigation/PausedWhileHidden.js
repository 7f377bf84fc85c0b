import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

/** The store as a tab sees it: it stands still while another tab is chosen, and catches up on return. */
function pausedWhileHidden(store, navigation, routeKey) {
  let seen = store.getState();
  function isChosen() {
    const { routes, index } = navigation.getState();
    return routes[index].key === routeKey;
  }
  return {
    ...store,
    getState: () => seen,
    subscribe(listener) {
      function catchUp() {
        if (!isChosen()) return;
        seen = store.getState();
        listener();
      }
      const stops = [store.subscribe(catchUp), navigation.addListener('focus', catchUp)];
      catchUp();
      return () => stops.forEach((stop) => stop());
    },
  };
}

/** A hidden tab keeps its views and its place, and costs nothing: none of its selectors runs. */
export function PausedWhileHidden({ navigation, route, children }) {
  const store = useStore();
  const paused = useMemo(
    () => pausedWhileHidden(store, navigation, route.key),
    [store, navigation, route.key],
  );
  return <Provider store={paused}>{children}</Provider>;
}
