import { useSelector } from 'react-redux';
import { useWording } from '../../components/common';
import { Awaiting, FeedPage, Screen } from '../../components/feed';
import { paths } from '../../feed';
import { selectShownMatch } from '../../redux/tournament';
import { Bell } from './Bell';
import { MatchHeader } from './MatchHeader';
import { UnderHeader } from './UnderHeader';
import { useDetail } from './useDetail';

export function MatchScreen({ route }) {
  const { id } = route.params;
  const { round } = useWording();
  const path = paths.match(id);
  const match = useSelector((state) => selectShownMatch(state, id));
  const detail = useDetail(id);
  return (
    <Screen
      title={match && round(match)}
      path={path}
      agePath={paths.matches}
      actions={match && match.status !== 'FINISHED' && <Bell id={id} />}
    >
      <FeedPage path={path}>
        {match ? (
          <>
            <MatchHeader match={match} detail={detail} />
            <UnderHeader match={match} detail={detail} />
          </>
        ) : (
          <Awaiting path={path} />
        )}
      </FeedPage>
    </Screen>
  );
}
