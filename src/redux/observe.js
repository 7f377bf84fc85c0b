/** Calls `react` with the selectors' values, now and whenever one changes. Returns the unsubscriber. */
export function observe(store, selectors, react) {
  let last = [];
  function check() {
    const values = selectors.map((select) => select(store.getState()));
    if (values.every((value, index) => value === last[index])) return;
    last = values;
    react(...values);
  }
  check();
  return store.subscribe(check);
}
