import { useSelector } from 'react-redux';
import { Caveat, useWhen, useWording } from '../../components/common';
import { paths } from '../../feed';
import { showsScore } from '../../i18n';
import { selectUpdatedAt } from '../../redux/feed';

/** Says how far behind the score a detail is. `match` is the match as that detail had it. */
export function OlderDetail({ match }) {
  const { t, result, status } = useWording();
  const when = useWhen();
  const updatedAt = useSelector((state) => selectUpdatedAt(state, paths.match(match.id)));
  const then = [showsScore(match) && result(match), status(match), updatedAt && when(updatedAt)];
  return (
    <Caveat testID="older-detail">{t('match.older', { then: then.filter(Boolean).join(' · ') })}</Caveat>
  );
}
