// What a screen shows when its data is old, missing or on its way.
import { ActivityIndicator, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectProblem, selectUpdatedAt } from '../redux';
import { GUTTER, themedStyles, useRoles } from '../theme';
import { MessageCard } from './blocks';
import { Button } from './controls';
import { useRefresh, useWhen, useWording } from './hooks';
import { Icon } from './Icon';
import { Text } from './Text';

export function AgeBanner({ path, agePath }) {
  const styles = useStyles();
  const { t } = useWording();
  const when = useWhen();
  const problem = useSelector((state) => selectProblem(state, path));
  const updatedAt = useSelector(
    (state) => problem && (selectUpdatedAt(state, path) ?? selectUpdatedAt(state, agePath)),
  );
  if (!updatedAt) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="wifi-off" size={16} tone="warningText" />
      <Text variant="label" tone="warningText" style={styles.bannerText}>
        {t(problem === 'refused' ? 'feed.stale' : 'feed.offline', { when: when(updatedAt) })}
      </Text>
    </View>
  );
}

/** Stands in for data that has never arrived: a spinner, or the reason and a retry. */
export function Awaiting({ path }) {
  const styles = useStyles();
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

const useStyles = themedStyles((roles) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: roles.warningSoft,
  },
  bannerText: { flex: 1 },
  spinner: { margin: 48 },
}));
