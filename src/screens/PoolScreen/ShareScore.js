import { useSelector } from 'react-redux';
import { Button, useWording } from '../../components/common';
import { selectTally } from '../../redux/pool';
import { usePoolShare } from './usePoolShare';

export function ShareScore({ style }) {
  const { t } = useWording();
  const share = usePoolShare();
  const { total, counts } = useSelector(selectTally);
  const shareScore = () =>
    share([t('pool.sharedScore', { ...counts, points: t('pool.points', { count: total }) })]);
  return (
    <Button kind="outlined" icon="share-2" title={t('pool.shareScore')} onPress={shareScore} style={style} />
  );
}
