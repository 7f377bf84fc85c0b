import { Tag } from '../common/Tag';
import { useWording } from '../common/useWording';

/** Whether the score on show is saved. */
export function SaveState({ draft, saved }) {
  const { t } = useWording();
  if (draft) return <Tag kind="warning" title={t('pool.unsaved')} />;
  return saved ? <Tag kind="good" icon="check" title={t('pool.saved')} /> : null;
}
