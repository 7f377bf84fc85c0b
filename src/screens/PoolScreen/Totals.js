import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { FactRow, Heading, useWording } from '../../components/common';
import { roundTitle } from '../../i18n/poolWording';
import { selectTally } from '../../redux/pool';
import { GUTTER } from '../../theme';
import { ShareScore } from './ShareScore';

export function Totals() {
  const wording = useWording();
  const { t } = wording;
  const { total, counts, rounds } = useSelector(selectTally);
  return (
    <>
      <Heading title={`${t('pool.yourPoints')}: ${total}`} tone="accentText" />
      {Object.entries(counts).map(([verdict, count]) => (
        <FactRow key={verdict} title={t(`pool.verdicts.${verdict}`)} value={count} />
      ))}
      <ShareScore style={styles.share} />
      <Heading title={t('pool.byRound')} />
      {rounds.map((round) => (
        <FactRow key={roundTitle(round, wording)} title={roundTitle(round, wording)} value={round.points} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ share: { marginHorizontal: GUTTER, marginTop: GUTTER } });
