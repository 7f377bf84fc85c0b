import { useDispatch } from 'react-redux';
import { noticeRaised } from '../../redux/notice';

/** Takes the promise of a share, and tells the fan if it failed or went to the clipboard. */
export function useShare() {
  const dispatch = useDispatch();
  return (sharing) =>
    sharing.then(
      (how) => how === 'copied' && dispatch(noticeRaised('common.copied')),
      () => dispatch(noticeRaised('common.shareFailed')),
    );
}
