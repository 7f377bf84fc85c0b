import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, FactRow, FeedList, Heading, useShare, useWording } from '../../components';
import { shareText } from '../../device';
import { paths } from '../../feed';
import { isSettled } from '../../pool';
import { createStableSelector } from '../../redux';
import { selectPredictions, selectTally } from '../../redux/pool';
import { GUTTER } from '../../theme';
import { PredictionRow } from './PredictionRow';

const selectSettledIds = createStableSelector([selectPredictions], (predictions) =>
  predictions
    .filter(isSettled)
    .map(({ matchId }) => matchId)
    .reverse(),
);

function Totals() {
  const { t, matchday } = useWording();
  const share = useShare();
  const { total, counts, rounds } = useSelector(selectTally);
  const shareScore = () =>
    share(shareText(t('pool.sharedScore', { ...counts, points: t('pool.points', { count: total }) })));
  return (
    <>
      <Heading title={`${t('pool.yourPoints')}: ${total}`} tone="accentText" />
      {Object.entries(counts).map(([verdict, count]) => (
        <FactRow key={verdict} title={t(`pool.verdicts.${verdict}`)} value={count} />
      ))}
      <Button
        kind="outlined"
        icon="share-2"
        title={t('pool.shareScore')}
        onPress={shareScore}
        style={styles.share}
      />
      <Heading title={t('pool.byRound')} />
      {rounds.map((round) => {
        const title = round.matchday ? matchday(round.matchday) : t(`stages.${round.stage}`);
        return <FactRow key={title} title={title} value={round.points} />;
      })}
      <Heading title={t('pool.settled')} />
    </>
  );
}

const renderPrediction = ({ item }) => <PredictionRow id={item} />;

export const History = memo(function History() {
  const { t } = useWording();
  const ids = useSelector(selectSettledIds);
  return (
    <FeedList
      testID="history"
      path={paths.matches}
      data={ids}
      keyExtractor={String}
      renderItem={renderPrediction}
      initialNumToRender={4}
      ListHeaderComponent={ids.length > 0 ? Totals : null}
      empty={{ icon: 'clock', title: t('pool.noHistory'), body: t('pool.noHistoryHint') }}
    />
  );
});

const styles = StyleSheet.create({ share: { marginHorizontal: GUTTER, marginTop: GUTTER } });
