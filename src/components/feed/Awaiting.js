import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectProblem, selectUnreadFile } from '../../redux/feed';
import { useRoles } from '../../theme';
import { Button } from '../common/Button';
import { MessageCard } from '../common/MessageCard';
import { useRefresh } from './useRefresh';
import { useWording } from '../common/useWording';

const CARDS = {
  unreachable: { icon: 'wifi-off', key: 'feed.unreachable' },
  down: { icon: 'alert-circle', key: 'feed.down' },
  refused: { icon: 'alert-circle', key: 'feed.refused' },
  missing: { icon: 'alert-circle', key: 'feed.refused' },
};

/** Stands in for data that has never arrived: a spinner, or the reason and a retry. */
export function Awaiting({ path }) {
  const roles = useRoles();
  const { t } = useWording();
  const problem = useSelector((state) => !selectUnreadFile(state, path) && selectProblem(state, path));
  const { refreshing, onRefresh } = useRefresh(path);
  if (!problem || refreshing) {
    return (
      <ActivityIndicator
        aria-label={t('feed.loading')}
        size="large"
        color={roles.primary}
        style={styles.spinner}
      />
    );
  }
  const { icon, key } = CARDS[problem];
  return (
    <MessageCard icon={icon} title={t(`${key}.title`)} body={t(`${key}.body`)}>
      <Button title={t('common.retry')} onPress={onRefresh} />
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  spinner: { margin: 48 },
});
