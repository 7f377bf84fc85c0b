import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadPredictions, selectPredictionsProblem, startPredictionsAfresh } from '../redux/pool';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { MessageCard } from './MessageCard';
import { useWording } from './useWording';

/** Says so while the stored predictions cannot be read, and offers the ways on. */
export function PredictionsProblem() {
  const dispatch = useDispatch();
  const { t } = useWording();
  const problem = useSelector(selectPredictionsProblem);
  const [isAsking, setAsking] = useState(false);
  if (!problem) return null;
  return (
    <MessageCard
      isWarning
      icon="alert-triangle"
      title={t('pool.problem')}
      body={t(`pool.refusal.${problem}`)}
    >
      <Button title={t('common.retry')} onPress={() => dispatch(loadPredictions())} />
      {problem === 'storageDamaged' && (
        <Button kind="outlined" title={t('pool.startAfresh')} onPress={() => setAsking(true)} />
      )}
      {isAsking && (
        <Dialog
          title={t('pool.startAfresh')}
          body={t('pool.startAfreshBody')}
          confirm={{ title: t('pool.setAside'), onPress: () => dispatch(startPredictionsAfresh()) }}
          onClose={() => setAsking(false)}
        />
      )}
    </MessageCard>
  );
}
