import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadPredictions, selectPredictionsProblem, startPredictionsAfresh } from '../../redux';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { MessageCard } from '../common/MessageCard';
import { useWording } from '../common/useWording';

/** Says that one of the pool's keys cannot be read, and offers the ways on. `problem` is a PoolError's reason. */
export function StorageProblem({ title, problem, onRetry, onStartAfresh }) {
  const { t } = useWording();
  const [isAsking, setAsking] = useState(false);
  return (
    <MessageCard isWarning icon="alert-triangle" title={title} body={t(`pool.refusal.${problem}`)}>
      <Button title={t('common.retry')} onPress={onRetry} />
      {problem.endsWith('Damaged') && (
        <Button kind="outlined" title={t('pool.startAfresh')} onPress={() => setAsking(true)} />
      )}
      {isAsking && (
        <Dialog
          title={t('pool.startAfresh')}
          body={t('pool.startAfreshBody')}
          confirm={{ title: t('pool.setAside'), onPress: onStartAfresh }}
          onClose={() => setAsking(false)}
        />
      )}
    </MessageCard>
  );
}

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
