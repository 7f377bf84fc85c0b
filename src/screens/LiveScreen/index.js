import { useSelector } from 'react-redux';
import { FeedList, Heading, MatchRow, MessageCard, Screen, useCalendar, useWording } from '../../components';
import { paths } from '../../feed';
import { selectLiveItems } from './liveItems';

function RestDay({ championId, nextKickoff }) {
  const { t, team } = useWording();
  const calendar = useCalendar();
  const body = championId
    ? t('live.champions', { team: team(championId) })
    : nextKickoff && t('live.next', { day: calendar.longDay(nextKickoff), time: calendar.time(nextKickoff) });
  return <MessageCard icon={championId ? 'award' : 'calendar'} title={t('live.none')} body={body} />;
}

function LiveHeading({ heading }) {
  return <Heading title={useWording().t(`live.${heading}`)} tone={heading === 'inPlay' ? 'live' : 'muted'} />;
}

function renderItem({ item }) {
  if (item.id) return <MatchRow id={item.id} showsDate={item.showsDate} />;
  if (item.heading) return <LiveHeading heading={item.heading} />;
  return <RestDay championId={item.championId} nextKickoff={item.nextKickoff} />;
}

export function LiveScreen() {
  return (
    <Screen path={paths.matches}>
      <FeedList
        path={paths.matches}
        data={useSelector(selectLiveItems)}
        renderItem={renderItem}
        initialNumToRender={10}
      />
    </Screen>
  );
}
