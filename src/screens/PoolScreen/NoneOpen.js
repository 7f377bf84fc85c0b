import { useSelector } from 'react-redux';
import { Button, MessageCard, useWording } from '../../components/common';
import { Awaiting } from '../../components/feed';
import { paths } from '../../feed';
import { selectHasMatches, selectIsPoolOver, selectPredictionCount, selectTally } from '../../redux';
import { useShareScore } from './usePoolShare';

/** Stands in for the open matches: before the fixtures arrive, between rounds, and after the final. */
export function NoneOpen() {
  const { t } = useWording();
  const shareScore = useShareScore();
  const hasMatches = useSelector(selectHasMatches);
  const isOver = useSelector(selectIsPoolOver);
  const hasPlayed = useSelector(selectPredictionCount) > 0;
  const { total, counts } = useSelector(selectTally);
  if (!hasMatches) return <Awaiting path={paths.matches} />;
  if (!isOver) return <MessageCard icon="lock" title={t('pool.noneOpen')} body={t('pool.noneOpenHint')} />;
  const closing = t('pool.closingScore', { ...counts, points: t('pool.points', { count: total }) });
  return (
    <MessageCard icon="award" title={t('pool.over')} body={hasPlayed && closing}>
      {hasPlayed && (
        <Button kind="outlined" icon="share-2" title={t('pool.shareScore')} onPress={shareScore} />
      )}
    </MessageCard>
  );
}
