import { useSelector } from 'react-redux';
import { paths } from '../../feed';
import { selectProblem, selectUpdatedAt } from '../../redux';
import { Caveat } from '../common/Caveat';
import { useWhen } from '../common/useWhen';
import { useWording } from '../common/useWording';

/** Keeps a squad from looking fit only because its absences did not load. */
export function AbsencesProblem() {
  const { t } = useWording();
  const when = useWhen();
  const problem = useSelector((state) => selectProblem(state, paths.availability));
  const updatedAt = useSelector((state) => problem && selectUpdatedAt(state, paths.availability));
  if (!problem) return null;
  return (
    <Caveat>{updatedAt ? t('injuries.failedSince', { when: when(updatedAt) }) : t('injuries.failed')}</Caveat>
  );
}
