import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectProblem, selectUnreadFile } from '../../redux';
import { useRoles } from '../../theme';
import { Button } from '../common/Button';
import { MessageCard } from '../common/MessageCard';
import { useRefresh } from './useRefresh';
import { useWording } from '../common/useWording';

const CARDS = {
  unreachable: { icon: 'wifi-off', words: 'unreachable' },
  down: { icon: 'alert-circle', words: 'down' },
  refused: { icon: 'alert-circle', words: 'refused' },
  missing: { icon: 'alert-circle', words: 'refused' },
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
  const { icon, words } = CARDS[problem];
  return (
    <MessageCard icon={icon} title={t(`feed.${words}.title`)} body={t(`feed.${words}.body`)}>
      <Button title={t('common.retry')} onPress={onRefresh} />
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  spinner: { margin: 48 },
});
