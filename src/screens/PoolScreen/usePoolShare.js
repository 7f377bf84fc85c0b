import { useStore } from 'react-redux';
import { useShare, useWording } from '../../components/common';
import { shareText } from '../../device';
import { selectPublisher } from '../../redux/news';

/** Gives `share(lines, ...after)`, which signs the lines with the app's name and the newspaper's. */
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
