import { paths, routeOf } from '../../feed';
import { noticeRaised } from '../notice';

/** A refresh that the fan asked for, which is the only kind that reports its failure in a toast. */
export const refreshByHand =
  (shownPaths) =>
  async (dispatch, getState, { poller, stream }) => {
    // Asking for a match that the stream already carries would only tell the server who watches it.
    const wanted = shownPaths.map((path) =>
      routeOf(path) === '/matches/{id}' && stream.covers(path) ? paths.matches : path,
    );
    // The Pool refreshes the matches, and shows the jackpot beside them.
    const extras = [...poller.owedPaths(), ...(wanted.includes(paths.matches) ? [paths.jackpot] : [])];
    const refreshed = poller.refresh(wanted);
    poller.refresh(extras.filter((extra) => !wanted.includes(extra)));
    const failure = (await refreshed).find(Boolean);
    if (!failure) return;
    dispatch(noticeRaised(failure.kind === 'unreachable' ? 'feed.toast.unreachable' : 'feed.toast.refused'));
  };

/** Returns the function that stops watching. */
export const watchPath =
  (path) =>
  (dispatch, getState, { poller }) =>
    poller.watch(path);
