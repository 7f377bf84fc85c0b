import { CHANGES, MAX_PLAYERS } from '../../pool/family';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

/** What taking in one player's message would do. `report` is one of those that `takeMessages` gives. */
export function ChangeCounts({ report: { standing, counts = {} } }) {
  const { t } = useWording();
  const lines = [
    standing !== 'known' && t(`family.standings.${standing}`, { most: MAX_PLAYERS }),
    ...CHANGES.map(
      (change) => counts[change] > 0 && t(`family.changes.${change}`, { count: counts[change] }),
    ),
  ].filter(Boolean);
  return <Text>{lines.join('\n') || t('family.nothingNew')}</Text>;
}
