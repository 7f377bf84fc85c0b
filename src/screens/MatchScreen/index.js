import { useDeferredValue, useState } from 'react';
import { useSelector } from 'react-redux';
import { useWording } from '../../components/common';
import { Awaiting, FeedPage, Screen } from '../../components/feed';
import { useGoalAnnouncements } from '../../components/football';
import { paths } from '../../feed';
import { selectShownMatch } from '../../redux';
import { Bell } from './Bell';
import { MatchHeader } from './MatchHeader';
import { Parts } from './Parts';
import { Prediction } from './Prediction';
import { useDetail } from './useDetail';

/** Drawn just after the header, so that the score and its scorers answer the tap at once. */
function UnderHeader({ match, detail }) {
  if (!useDeferredValue(true, false)) return null;
  return (
    <>
      <Prediction id={match.id} />
      <Parts match={match} detail={detail} />
    </>
  );
}

export function MatchScreen({ route }) {
  const { id } = route.params;
  const { round } = useWording();
  const path = paths.match(id);
  const match = useSelector((state) => selectShownMatch(state, id));
  const detail = useDetail(id);
  const [showsTable, setShowsTable] = useState(false);
  useGoalAnnouncements(id);
  return (
    <Screen
      title={match && round(match)}
      path={path}
      agePath={[paths.matches, showsTable && paths.standings]}
      actions={match && match.status !== 'FINISHED' && <Bell id={id} />}
    >
      <FeedPage path={path}>
        {match ? (
          <>
            <MatchHeader
              match={match}
              detail={detail}
              showsTable={showsTable}
              onToggleTable={setShowsTable}
            />
            <UnderHeader match={match} detail={detail} />
          </>
        ) : (
          <Awaiting path={path} />
        )}
      </FeedPage>
    </Screen>
  );
}
