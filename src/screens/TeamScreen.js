import { Fragment } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { hasTeam, POSITIONS } from '../../contract';
import {
  Awaiting,
  FactRow,
  FeedPage,
  Heading,
  MatchRow,
  PlayerRow,
  Profile,
  Screen,
  useAnswer,
  useWatched,
  useWording,
} from '../components';
import { paths } from '../feed';
import { selectMatches, selectTeam } from '../redux/feed';

const FACTS = ['played', 'goalsFor', 'goalsAgainst', 'yellow', 'red'];

function Squad({ squad }) {
  const { t } = useWording();
  const absences = useAnswer(paths.availability) ?? [];
  useWatched(paths.availability);
  return POSITIONS.map((position) => (
    <Fragment key={position}>
      <Heading title={t(`positions.${position}`)} />
      {squad
        .filter((player) => player.position === position)
        .map((player) => (
          <PlayerRow
            key={player.id}
            player={player}
            absence={absences.find(({ playerId }) => playerId === player.id)?.status}
          />
        ))}
    </Fragment>
  ));
}

export function TeamScreen({ route }) {
  const { id } = route.params;
  const wording = useWording();
  const { t } = wording;
  const path = paths.team(id);
  const page = useAnswer(path);
  const team = useSelector((state) => page?.team ?? selectTeam(state, id));
  const matchIds = useSelector(
    (state) =>
      selectMatches(state)
        .filter((match) => hasTeam(match, id))
        .map((match) => match.id),
    shallowEqual,
  );
  return (
    <Screen path={path} agePath={paths.matches}>
      <FeedPage path={path}>
        {team && (
          <Profile
            teamId={id}
            name={wording.team(id)}
            facts={[wording.group(team.group), t('team.coach', { name: team.coach })]}
          />
        )}
        {page?.stats && <Heading title={t('team.statistics')} />}
        {page?.stats &&
          FACTS.map((fact) => <FactRow key={fact} title={t(`stats.${fact}`)} value={page.stats[fact]} />)}
        {matchIds.length > 0 && <Heading title={t('team.fixtures')} />}
        {matchIds.map((matchId) => (
          <MatchRow key={matchId} id={matchId} showsDate />
        ))}
        {page ? <Squad squad={page.squad} /> : <Awaiting path={path} />}
      </FeedPage>
    </Screen>
  );
}
