import { useDispatch } from 'react-redux';
import { noticeRaised } from '../../redux';

/**
 * Takes the promise of a share, and tells the fan if it failed or went to the clipboard. Resolves to whether the
 * text left the app.
 */
export function useShare() {
  const dispatch = useDispatch();
  return async (sharing) => {
    const outcome = await sharing.catch(() => 'failed');
    if (outcome === 'failed') dispatch(noticeRaised('common.shareFailed'));
    if (outcome === 'copied') dispatch(noticeRaised('common.copied'));
    return outcome === 'shared' || outcome === 'copied';
  };
}
