import { useSelector } from 'react-redux';
import { Text, useWording } from '../../components/common';
import { selectNow } from '../../redux/clock';
import { kickoffOf } from '../../time';

export function Deadline({ match }) {
  const { t, timeLeft } = useWording();
  const span = useSelector((state) => timeLeft(kickoffOf(match) - selectNow(state)));
  return (
    <Text variant="figure" tone="muted">
      {t('pool.locksIn', { span })}
    </Text>
  );
}
