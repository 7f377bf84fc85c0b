import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Awaiting, BarAction, FeedPage, Screen, SegmentBar, useAnswer, useWording } from '../../components';
import { paths } from '../../feed';
import { changeAlerts } from '../../redux/alerts';
import { selectMatch } from '../../redux/feed';
import { followToggled, selectSettings } from '../../redux/settings';
import { Lineups } from './Lineups';
import { MatchHeader } from './MatchHeader';
import { Statistics } from './Statistics';
import { Timeline } from './Timeline';

const PARTS = { timeline: Timeline, statistics: Statistics, lineups: Lineups };

function Bell({ id }) {
  const dispatch = useDispatch();
  const { t } = useWording();
  const isFollowed = useSelector((state) => selectSettings(state).followedMatchIds.includes(id));
  return (
    <BarAction
      icon={isFollowed ? 'bell' : 'bell-off'}
      tone={isFollowed ? 'accent' : 'onBar'}
      label={t(isFollowed ? 'match.unfollow' : 'match.follow')}
      onPress={() => dispatch(changeAlerts(followToggled(id)))}
    />
  );
}

const wentToExtraTime = (match, detail) =>
  match.status === 'FINISHED' &&
  (match.homePens != null ||
    match.period?.startsWith('EXTRA') ||
    detail?.events.some(({ minute }) => minute > 105));

export function MatchScreen({ route }) {
  const { id } = route.params;
  const { t, round } = useWording();
  const [index, setIndex] = useState(0);
  const path = paths.match(id);
  const match = useSelector((state) => selectMatch(state, id));
  const detail = useAnswer(path);
  const segments = Object.keys(PARTS).map((key) => ({ key, title: t(`match.${key}`) }));
  const Part = PARTS[segments[index].key];

  return (
    <Screen
      title={match && round(match)}
      path={path}
      agePath={paths.matches}
      actions={match && <Bell id={id} />}
    >
      <FeedPage path={path}>
        {match && <MatchHeader match={match} wentToExtraTime={wentToExtraTime(match, detail)} />}
        {match && detail ? (
          <>
            <SegmentBar segments={segments} index={index} onIndexChange={setIndex} />
            <Part match={match} detail={detail} />
          </>
        ) : (
          <Awaiting path={path} />
        )}
      </FeedPage>
    </Screen>
  );
}
