/** Runs tasks one at a time; with no task, it waits its turn. Once `ended`, it drops those not yet begun. */
export function createQueue(ended) {
  let last = Promise.resolve();
  return (task = () => {}) => {
    const result = last.then(() => (ended.aborted ? undefined : task()));
    last = result.catch(() => {});
    return result;
  };
}
