import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectProblem, selectUpdatedAt } from '../redux/feed';
import { GUTTER, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useWhen } from './useWhen';
import { useWording } from './useWording';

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
}));
