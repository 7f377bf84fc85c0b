import { useDispatch, useSelector } from 'react-redux';
import { loadPredictions, selectPredictionsProblem, startPredictionsAfresh } from '../redux';
import { StorageProblem } from './StorageProblem';
import { useWording } from './useWording';

export function PredictionsProblem() {
  const dispatch = useDispatch();
  const { t } = useWording();
  const problem = useSelector(selectPredictionsProblem);
  return (
    problem && (
      <StorageProblem
        title={t('pool.problem')}
        problem={problem}
        onRetry={() => dispatch(loadPredictions())}
        onStartAfresh={() => dispatch(startPredictionsAfresh())}
      />
    )
  );
}
