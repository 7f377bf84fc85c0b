import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { paths } from '../../feed';
import { selectAreScoresOld, selectProblem, selectUpdatedAt } from '../../redux/feed';
import { GUTTER, themedStyles } from '../../theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useWhen } from '../common/useWhen';
import { useWording } from '../common/useWording';

const SCORE_PATHS = [paths.matches, paths.standings, paths.scorers, paths.teams];
const STATES = {
  unreachable: { icon: 'wifi-off', key: 'feed.offline' },
  refused: { icon: 'wifi-off', key: 'feed.stale' },
  updating: { icon: 'refresh-cw', key: 'feed.updating' },
};

const selectIsUpdating = (state, path) =>
  selectAreScoresOld(state) && SCORE_PATHS.some((scorePath) => path.startsWith(scorePath));

/** Says how old a screen's data is, while it cannot be refreshed or play has moved on since. */
export function AgeBanner({ path, agePath }) {
  const styles = useStyles();
  const { t } = useWording();
  const when = useWhen();
  const problem = useSelector(
    (state) => selectProblem(state, path) ?? (selectIsUpdating(state, path) && 'updating'),
  );
  const updatedAt = useSelector(
    (state) => problem && Math.max(...[path, agePath].map((each) => selectUpdatedAt(state, each) ?? 0)),
  );
  if (!updatedAt) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon name={STATES[problem].icon} size={16} tone="warningText" />
      <Text variant="label" tone="warningText" style={styles.bannerText}>
        {t(STATES[problem].key, { when: when(updatedAt) })}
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
