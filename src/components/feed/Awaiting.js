import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectProblem } from '../../redux/feed';
import { useRoles } from '../../theme';
import { Button } from '../common/Button';
import { MessageCard } from '../common/MessageCard';
import { useRefresh } from './useRefresh';
import { useWording } from '../common/useWording';

/** Stands in for data that has never arrived: a spinner, or the reason and a retry. */
export function Awaiting({ path }) {
  const roles = useRoles();
  const { t } = useWording();
  const problem = useSelector((state) => selectProblem(state, path));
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
  return (
    <MessageCard
      icon={problem === 'refused' ? 'alert-circle' : 'wifi-off'}
      title={t(`feed.${problem}.title`)}
      body={t(`feed.${problem}.body`)}
    >
      <Button title={t('common.retry')} onPress={onRefresh} />
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  spinner: { margin: 48 },
});
