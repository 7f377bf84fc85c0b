import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Text, useWording } from '../../components/common';
import { useFamily } from '../../components/pool';
import { pickLine } from '../../i18n/poolWording';
import {
  saveDrafts,
  selectDraft,
  selectIsPoolOver,
  selectNextLock,
  selectNow,
  selectOpenIds,
  selectPredictionCount,
  selectPredictionsProblem,
  selectUnpredictedCount,
  selectUnsavedIds,
  selectUnsentCount,
} from '../../redux';
import { GUTTER, TARGET, themedStyles } from '../../theme';

const selectIsFirst = (state) =>
  selectPredictionCount(state) === 0 && !selectPredictionsProblem(state) && !selectIsPoolOver(state);

const Line = (props) => (
  <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3} {...props} />
);

function NextLock() {
  const { t, timeLeft } = useWording();
  const span = useSelector(
    (state) => selectNextLock(state) && timeLeft(selectNextLock(state) - selectNow(state)),
  );
  return span ? <Line>{t('pool.nextLock', { span })}</Line> : null;
}

function UnsentOrNextLock() {
  const { t } = useWording();
  useFamily();
  const count = useSelector(selectUnsentCount);
  return count > 0 ? <Line tone="warningText">{t('family.unsentHint', { count })}</Line> : <NextLock />;
}

function Save({ ids }) {
  const dispatch = useDispatch();
  const wording = useWording();
  const { t } = wording;
  const onlyDraft = useSelector((state) => ids.length === 1 && selectDraft(state, ids[0]));
  const label = onlyDraft
    ? t('pool.saveLabel', { match: pickLine(onlyDraft, wording) })
    : t('pool.saveAll', { count: ids.length });
  return <Button title={t('pool.save')} label={label} onPress={() => dispatch(saveDrafts(ids))} />;
}

/** The one Save, or else what is left to do. It keeps its height, so that nothing moves under a finger. */
export function SaveBar() {
  const styles = useStyles();
  const { t } = useWording();
  const isFirst = useSelector(selectIsFirst);
  const hasOpenMatches = useSelector((state) => selectOpenIds(state).length > 0);
  const count = useSelector(selectUnpredictedCount);
  const unsavedIds = useSelector(selectUnsavedIds);
  if (!hasOpenMatches && !isFirst) return null;

  if (unsavedIds.length > 0) {
    return (
      <View style={styles.bar}>
        <Line variant="label" tone="warningText" aria-live="polite" style={styles.words}>
          {t('pool.unsavedCount', { count: unsavedIds.length })}
        </Line>
        <Save ids={unsavedIds} />
      </View>
    );
  }
  const left = count > 0 ? t('pool.unpredicted', { count }) : t('pool.allPredicted');
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Line variant="label" tone="text">
          {isFirst ? t('pool.first') : left}
        </Line>
        {isFirst ? <NextLock /> : <UnsentOrNextLock />}
      </View>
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
