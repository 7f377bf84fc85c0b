import { useSelector } from 'react-redux';
import { Heading, MessageCard, useCalendar, useWording } from '../../components/common';
import { FeedList, Screen } from '../../components/feed';
import { MatchRow, useGoalAnnouncements } from '../../components/football';
import { PoolPrompt } from '../../components/pool';
import { paths } from '../../feed';
import { selectPublisher } from '../../redux';
import { Champions } from './Champions';
import { selectLiveItems } from './liveItems';

function RestDay({ nextKickoff }) {
  const { t } = useWording();
  const calendar = useCalendar();
  const body =
    nextKickoff && t('live.next', { day: calendar.longDay(nextKickoff), time: calendar.time(nextKickoff) });
  return <MessageCard icon="calendar" title={t('live.none')} body={body} />;
}

export function LiveScreen() {
  const { t } = useWording();
  const newspaper = useSelector((state) => selectPublisher(state)?.name);
  useGoalAnnouncements();

  function renderItem({ item: { key, id, showsDate, heading, championId, nextKickoff } }) {
    if (id) return <MatchRow id={id} showsDate={showsDate} />;
    if (heading)
      return <Heading title={t(`live.${heading}`)} tone={heading === 'inPlay' ? 'live' : 'muted'} />;
    if (key === 'poolPrompt') return <PoolPrompt />;
    return championId ? <Champions teamId={championId} /> : <RestDay nextKickoff={nextKickoff} />;
  }

  return (
    <Screen path={paths.matches} subtitle={newspaper}>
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
