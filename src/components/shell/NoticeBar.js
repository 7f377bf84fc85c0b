import { useSelector } from 'react-redux';
import { selectNotice } from '../../redux';
import { Notice } from './Notice';

/** The app's one snackbar. Paper's modules for it run only once there is something to say. */
export function NoticeBar() {
  const notice = useSelector(selectNotice);
  return notice ? <Notice key={notice.id} notice={notice} /> : null;
}
