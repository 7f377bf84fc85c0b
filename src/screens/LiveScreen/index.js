import { useSelector } from 'react-redux';
import { Heading, useWording } from '../../components/common';
import { FeedList, Screen } from '../../components/feed';
import { MatchRow } from '../../components/football';
import { PoolPrompt } from '../../components/pool';
import { paths } from '../../feed';
import { Champions } from './Champions';
import { selectLiveItems } from './liveItems';
import { RestDay } from './RestDay';

export function LiveScreen() {
  const { t } = useWording();

  function renderItem({ item: { key, id, showsDate, heading, championId, nextKickoff } }) {
    if (id) return <MatchRow id={id} showsDate={showsDate} />;
    if (heading)
      return <Heading title={t(`live.${heading}`)} tone={heading === 'inPlay' ? 'live' : 'muted'} />;
    if (key === 'poolPrompt') return <PoolPrompt />;
    return championId ? <Champions teamId={championId} /> : <RestDay nextKickoff={nextKickoff} />;
  }

  return (
    <Screen path={paths.matches}>
      <FeedList
        testID="live"
        path={paths.matches}
        data={useSelector(selectLiveItems)}
        renderItem={renderItem}
        initialNumToRender={10}
      />
    </Screen>
  );
}
