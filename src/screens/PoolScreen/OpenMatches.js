import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  Awaiting,
  Button,
  DayHeading,
  FeedList,
  Heading,
  IconButton,
  itemsByDay,
  MessageCard,
  Row,
  useCalendar,
  useShare,
  useWording,
} from '../../components';
import { shareText } from '../../device';
import { paths } from '../../feed';
import { scoreText } from '../../i18n';
import { createStableSelector } from '../../redux';
import { selectHasMatches, selectMatchesById } from '../../redux/feed';
import {
  saveDrafts,
  selectOpenIds,
  selectPendingIds,
  selectPredictions,
  selectUnsavedIds,
} from '../../redux/pool';
import { selectCalendar } from '../../redux/settings';
import { EntryRow } from './EntryRow';
import { PredictionRow } from './PredictionRow';
import { Summary } from './Summary';

const selectItems = createStableSelector(
  [selectPendingIds, selectOpenIds, selectMatchesById, selectCalendar],
  (pendingIds, openIds, matches, calendar) => [
    ...(pendingIds.length > 0 ? [{ key: 'pending' }] : []),
    ...pendingIds.map((id) => ({ key: `pending ${id}`, id, isPending: true })),
    ...(openIds.length > 0
      ? itemsByDay(
          openIds.map((id) => matches[id]),
          calendar,
        )
      : [{ key: 'noneOpen' }]),
  ],
);

/** A day's heading, which shares all of that day's predictions, locked ones too. */
function Day({ instant }) {
  const { t, matchLine } = useWording();
  const calendar = useCalendar();
  const share = useShare();
  const lines = useSelector(
    (state) =>
      selectPredictions(state)
        .filter(({ match }) => calendar.day(match.kickoffUtc) === calendar.day(instant))
        .map(({ match, home, away }) => matchLine(match, scoreText(home, away))),
    shallowEqual,
  );
  const day = calendar.longDay(instant);
  const shareDay = () => share(shareText([t('pool.sharedDay', { day }), ...lines].join('\n')));
  return (
    <DayHeading instant={instant}>
      {lines.length > 0 && (
        <IconButton icon="share-2" label={t('pool.shareDay', { day })} onPress={shareDay} />
      )}
    </DayHeading>
  );
}

const PendingHeading = () => <Heading title={useWording().t('pool.pending')} />;

function NoneOpen() {
  const { t } = useWording();
  if (!useSelector(selectHasMatches)) return <Awaiting path={paths.matches} />;
  return <MessageCard icon="lock" title={t('pool.noneOpen')} body={t('pool.noneOpenHint')} />;
}

function renderItem({ item }) {
  if (item.id) return item.isPending ? <PredictionRow id={item.id} /> : <EntryRow id={item.id} />;
  if (item.instant) return <Day instant={item.instant} />;
  return item.key === 'pending' ? <PendingHeading /> : <NoneOpen />;
}

function SaveAll() {
  const dispatch = useDispatch();
  const { t } = useWording();
  const ids = useSelector(selectUnsavedIds);
  if (ids.length < 2) return null;
  return (
    <Row style={styles.bar}>
      <Button
        title={t('pool.saveAll', { count: ids.length })}
        onPress={() => dispatch(saveDrafts(ids))}
        style={styles.fill}
      />
    </Row>
  );
}

export const OpenMatches = memo(function OpenMatches() {
  return (
    <>
      <FeedList
        testID="pool"
        path={paths.matches}
        data={useSelector(selectItems)}
        renderItem={renderItem}
        ListHeaderComponent={Summary}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
      />
      <SaveAll />
    </>
  );
});

const styles = StyleSheet.create({ bar: { paddingVertical: 6 }, fill: { flex: 1 } });
