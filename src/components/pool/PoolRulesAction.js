import { useState } from 'react';
import { BarAction } from '../common/BarAction';
import { Dialog } from '../common/Dialog';
import { useWording } from '../common/useWording';

export function PoolRulesAction() {
  const { t } = useWording();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <BarAction icon="help-circle" label={t('pool.rules')} onPress={() => setOpen(true)} />
      {isOpen && <Dialog title={t('pool.rules')} body={t('pool.rulesBody')} onClose={() => setOpen(false)} />}
    </>
  );
}
