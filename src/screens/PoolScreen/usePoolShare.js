import { useStore } from 'react-redux';
import { useShare, useWording } from '../../components/common';
import { shareText } from '../../device';
import { selectPublisher, selectTally } from '../../redux';

/**
 * Gives `share(lines, ...after)`, which signs the lines with the app's name and the newspaper's, and resolves to
 * whether they went out.
 */
export function usePoolShare() {
  const store = useStore();
  const share = useShare();
  const { t } = useWording();
  return (lines, ...after) => {
    const signature = [t('common.appName'), selectPublisher(store.getState())?.name]
      .filter(Boolean)
      .join(' · ');
    return share(shareText([...lines, '', signature, ...after].join('\n')));
  };
}

export function useShareScore() {
  const store = useStore();
  const share = usePoolShare();
  const { t } = useWording();
  return () => {
    const { total, counts } = selectTally(store.getState());
    return share([t('pool.sharedScore', { ...counts, points: t('pool.points', { count: total }) })]);
  };
}
