import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectCurrentAt, selectIsAwaitingNewer, selectProblem } from '../../redux';
import { GUTTER, themedStyles } from '../../theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useWhen } from '../common/useWhen';
import { useWording } from '../common/useWording';

const OFFLINE = { icon: 'wifi-off', key: 'feed.offline' };
const REFUSED = { icon: 'wifi-off', key: 'feed.stale' };
const STATES = {
  unreachable: OFFLINE,
  down: OFFLINE,
  refused: REFUSED,
  missing: REFUSED,
  updating: { icon: 'refresh-cw', key: 'feed.updating' },
};

const selectState = (state, mainPaths) =>
  mainPaths.map((path) => selectProblem(state, path)).find(Boolean) ??
  (mainPaths.some((path) => selectIsAwaitingNewer(state, path)) && 'updating');

const selectOldest = (state, paths) =>
  Math.min(...paths.map((path) => selectCurrentAt(state, path) ?? Infinity));

/** Gives the age of the oldest of `paths`, while one of `mainPaths` cannot be refreshed or play has moved on. */
export function AgeBanner({ paths, mainPaths }) {
  const styles = useStyles();
  const { t } = useWording();
  const when = useWhen();
  const problem = useSelector((state) => selectState(state, mainPaths));
  const updatedAt = useSelector((state) => problem && selectOldest(state, [...paths, ...mainPaths]));
  if (!Number.isFinite(updatedAt)) return null;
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
