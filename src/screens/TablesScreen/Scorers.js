import { memo } from 'react';
import { useWording } from '../../components/common';
import { FeedList, useAnswer } from '../../components/feed';
import { paths } from '../../feed';
import { ScorerRow } from './ScorerRow';
import { ScorerTitles } from './ScorerTitles';

const renderScorer = ({ item }) => <ScorerRow scorer={item} />;
const keyOf = ({ playerId }) => playerId;

export const Scorers = memo(function Scorers() {
  const { t } = useWording();
  const scorers = useAnswer(paths.scorers);
  return (
    <FeedList
      testID="scorers"
      path={paths.scorers}
      data={scorers}
      keyExtractor={keyOf}
      renderItem={renderScorer}
      ListHeaderComponent={scorers?.length > 0 ? <ScorerTitles /> : null}
      empty={{ title: t('tables.noScorers') }}
    />
  );
});
