import { useDispatch, useSelector } from 'react-redux';
import { loadPredictions, selectPredictionsProblem, startPredictionsAfresh } from '../../redux/pool';
import { StorageProblem } from './StorageProblem';
import { useWording } from '../common/useWording';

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
