import { View } from 'react-native';
import { pickScore } from '../../i18n/poolWording';
import { MAX_PLAYERS } from '../../pool/family';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

/** What taking a player's message would do, from one of `reviewMessages`' reports. */
export function MessageReport({ report }) {
  const { status, counts, hasNamesake, changedAfterKickoff = [], rewritten = [] } = report;
  const { t, matchLine } = useWording();
  const summary = [
    status !== 'newer' && t(`family.statuses.${status}`, { most: MAX_PLAYERS }),
    ...Object.entries(counts ?? {}).map(
      ([change, count]) => count > 0 && t(`family.changes.${change}`, { count }),
    ),
  ].filter(Boolean);

  const scoreOf = (pick) => (pick ? pickScore(pick) : t('family.nonePicked'));
  const lineOf = ({ match, before, after }) =>
    t('family.difference', {
      match: matchLine(match, t('match.versus')),
      before: scoreOf(before),
      after: scoreOf(after),
    });
  const list = (heading, differences, tone) =>
    differences.length > 0 && (
      <View>
        <Text variant="label" tone={tone}>
          {heading}
        </Text>
        <Text variant="figure">{differences.map(lineOf).join('\n')}</Text>
      </View>
    );
  return (
    <>
      <Text variant="figure" tone="muted">
        {summary.join('\n') || t('family.samePicks')}
      </Text>
      {hasNamesake && (
        <Text variant="figure" tone="warningText">
          {t('family.namesake')}
        </Text>
      )}
      {list(t('family.changedAfterKickoff'), changedAfterKickoff, 'warningText')}
      {list(t('family.rewritten'), rewritten, 'danger')}
    </>
  );
}
