import {
  Awaiting,
  FactRow,
  FeedPage,
  Heading,
  MessageCard,
  Profile,
  Screen,
  useAnswer,
  useWording,
} from '../components';
import { paths } from '../feed';

const FACTS = ['goals', 'assists', 'minutes', 'matchesPlayed', 'yellow', 'red'];

export function PlayerScreen({ route, navigation }) {
  const { teamId, id } = route.params;
  const { t, team } = useWording();
  const path = paths.team(teamId);
  const page = useAnswer(path);
  const player = page?.squad.find((member) => member.id === id);
  // A feed with no statistics in its squads still has some in its scorers' table.
  const scorer = useAnswer(paths.scorers)?.find(({ playerId }) => playerId === id);
  return (
    <Screen path={path}>
      <FeedPage path={path}>
        {!page && <Awaiting path={path} />}
        {page && !player && <MessageCard title={t('team.noPlayer')} />}
        {player && (
          <>
            <Profile
              teamId={teamId}
              name={player.name}
              facts={[`${team(teamId)} · ${t('team.number', { number: player.number })}`]}
              label={`${player.name}, ${team(teamId)}`}
              onPress={() => navigation.navigate('Team', { id: teamId })}
            />
            <Heading title={t('team.statistics')} />
            {FACTS.map((fact) => (
              <FactRow key={fact} title={t(`stats.${fact}`)} value={player[fact] ?? scorer?.[fact]} />
            ))}
          </>
        )}
      </FeedPage>
    </Screen>
  );
}
