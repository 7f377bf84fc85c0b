import { ScrollView, StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { Chip, Heading, IconButton, useCalendar, useWording } from '../../../components/common';
import { roundTitle } from '../../../i18n/poolWording';
import { selectOwnName, selectRanking, selectRounds, selectSentAt } from '../../../redux';
import { GUTTER } from '../../../theme';
import { usePoolShare } from '../usePoolShare';

export function RankingHeader({ round, onChooseRound }) {
  const store = useStore();
  const wording = useWording();
  const { t } = wording;
  const calendar = useCalendar();
  const share = usePoolShare();
  const rounds = useSelector(selectRounds);
  const choices = [
    { order: null, title: t('family.allRounds') },
    ...rounds.map((one) => ({ order: one.order, title: roundTitle(one, wording) })),
  ];

  function shareRanking() {
    const state = store.getState();
    const rows = selectRanking(state, round);
    const lines = rows.map(({ id, rank, points, exact, missing }) => {
      const name = selectOwnName(state, id) || t('family.me');
      const line = t('family.sharedRow', { rank, name, points: t('pool.points', { count: points }), exact });
      if (missing === 0) return line;
      const day = calendar.shortDay(selectSentAt(state, id));
      return `${line} · ${t('family.sharedMissing', { count: missing, day })}`;
    });
    const title = t('family.sharedRanking', { round: choices.find(({ order }) => order === round)?.title });
    share([
      title,
      ...lines,
      ...(rows.some(({ provisional }) => provisional > 0) ? [t('family.sharedInPlay')] : []),
    ]);
  }

  return (
    <>
      <Heading title={t('family.ranking')}>
        <IconButton icon="share-2" label={t('family.shareRanking')} onPress={shareRanking} />
      </Heading>
      {(rounds.length > 1 || round !== null) && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
          {choices.map(({ order, title }) => (
            <Chip
              key={title}
              title={title}
              isSelected={order === round}
              onPress={() => onChooseRound(order)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: GUTTER, gap: 6 } });
