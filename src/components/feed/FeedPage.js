import { Page } from '../common/Page';
import { usePullToRefresh } from './usePullToRefresh';

/** A page that scrolls, with pull to refresh. */
export function FeedPage({ path, ...props }) {
  return <Page refreshControl={usePullToRefresh(path)} {...props} />;
}
