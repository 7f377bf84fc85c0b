import { listPathOf } from '../../feed';
import { noticeRaised } from '../notice';
import { refreshRequested } from './events';

const TOASTS = { unreachable: 'unreachable', down: 'down', refused: 'refused', missing: 'refused' };

/**
 * A refresh that the fan asked for, which is the only kind that reports its failure in a toast. It asks for
 * the same paths on every screen: `shownPaths` only say whose failure to report.
 */
export const refreshByHand =
  (shownPaths) =>
  async (dispatch, getState, { poller }) => {
    const asked = poller.refresh();
    dispatch(refreshRequested());
    const [first] = asked.values();
    const awaited = shownPaths.map((path) => asked.get(path) ?? asked.get(listPathOf(path)) ?? first);
    const failure = (await Promise.all(awaited)).find(Boolean);
    if (failure) dispatch(noticeRaised(`feed.toast.${TOASTS[failure.problem]}`));
  };

/** Returns the function that stops watching. */
export const watchPath =
  (path) =>
  (dispatch, getState, { poller }) =>
    poller.watch(path);
