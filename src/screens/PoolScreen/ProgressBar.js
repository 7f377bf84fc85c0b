import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Text, useWording } from '../../components/common';
import { selectNow } from '../../redux/clock';
import {
  saveDrafts,
  selectIsPoolOver,
  selectNextLock,
  selectOpenIds,
  selectPredictionCount,
  selectPredictionsProblem,
  selectUnpredictedCount,
  selectUnsavedIds,
} from '../../redux/pool';
import { GUTTER, TARGET, themedStyles } from '../../theme';

const selectIsFirst = (state) =>
  selectPredictionCount(state) === 0 && !selectPredictionsProblem(state) && !selectIsPoolOver(state);

/** What is left to predict or to save. It is always there and as high, so that nothing moves under a finger. */
export function ProgressBar() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { t, timeLeft } = useWording();
  const isFirst = useSelector(selectIsFirst);
  const hasOpenMatches = useSelector((state) => selectOpenIds(state).length > 0);
  const count = useSelector(selectUnpredictedCount);
  const unsavedIds = useSelector(selectUnsavedIds);
  const span = useSelector(
    (state) => selectNextLock(state) && timeLeft(selectNextLock(state) - selectNow(state)),
  );
  if (!hasOpenMatches && !isFirst) return null;

  const hasDrafts = unsavedIds.length > 0;
  const left = count > 0 ? t('pool.unpredicted', { count }) : t('pool.allPredicted');
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text
          variant="label"
          tone={hasDrafts ? 'warningText' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {hasDrafts
            ? t('pool.unsavedCount', { count: unsavedIds.length })
            : isFirst
              ? t('pool.first')
              : left}
        </Text>
        {span && !hasDrafts && (
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {t('pool.nextLock', { span })}
          </Text>
        )}
      </View>
      {hasDrafts && <Button title={t('pool.saveAll')} onPress={() => dispatch(saveDrafts(unsavedIds))} />}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TARGET + 9,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderColor: roles.divider,
    backgroundColor: roles.surface,
  },
  words: { flex: 1 },
}));
