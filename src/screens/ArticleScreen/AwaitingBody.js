import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, MessageCard, useWording } from '../../components/common';
import { paths } from '../../feed';
import { selectProblem } from '../../redux/feed';
import { retryBodies, selectAreBodiesStalled } from '../../redux/news';
import { useRoles } from '../../theme';

/** Stands in for a body that is waiting its turn, or that the phone cannot fetch at present. */
export function AwaitingBody({ isOnPhone, isRefused }) {
  const roles = useRoles();
  const dispatch = useDispatch();
  const { t } = useWording();
  const isStuck = useSelector(
    (state) => selectAreBodiesStalled(state) || selectProblem(state, paths.articles) === 'unreachable',
  );
  if (isOnPhone || !(isStuck || isRefused)) {
    return <ActivityIndicator aria-label={t('feed.loading')} color={roles.primary} style={styles.spinner} />;
  }
  const problem = isRefused ? 'refused' : 'unreachable';
  return (
    <MessageCard
      icon={isRefused ? 'alert-circle' : 'wifi-off'}
      title={t(`feed.${problem}.title`)}
      body={t(`feed.${problem}.body`)}
    >
      <Button title={t('common.retry')} onPress={() => dispatch(retryBodies())} />
    </MessageCard>
  );
}

const styles = StyleSheet.create({ spinner: { margin: 24 } });
