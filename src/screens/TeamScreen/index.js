import { useSelector } from 'react-redux';
import { Heading, Note, useFirstScreenful, useWording } from '../../components/common';
import { Awaiting, FeedPage, Screen, useAnswer } from '../../components/feed';
import { FigureTiles, MatchRow, Profile } from '../../components/football';
import { paths } from '../../feed';
import { selectMatchIdsOf, selectTeam, selectTeamFigures } from '../../redux';
import { FavouriteStar } from './FavouriteStar';
import { Squad } from './Squad';
import { Standing } from './Standing';

const FIGURES = ['played', 'goalsFor', 'goalsAgainst', 'yellow', 'red'];

export function TeamScreen({ route }) {
  const { id } = route.params;
  const wording = useWording();
  const { t } = wording;
  const shown = [paths.team(id), paths.standings, paths.availability];
  const page = useAnswer(paths.team(id));
  const team = useSelector((state) => selectTeam(state, id) ?? page?.team);
  const figures = useSelector((state) => selectTeamFigures(state, id));
  const matchIds = useSelector((state) => selectMatchIdsOf(state, id));
  const count = useFirstScreenful(2);
  return (
    <Screen
      path={shown}
      agePath={[paths.matches, paths.standings]}
      actions={team && <FavouriteStar teamId={id} />}
    >
      <FeedPage path={shown}>
        {team && (
          <Profile
            teamId={id}
            name={wording.team(id)}
            facts={[wording.group(team.group), t('team.coach', { name: team.coach })]}
          />
        )}
        {team && <Standing team={team} />}
        {figures && <Heading title={t('team.statistics')} />}
        {figures && <FigureTiles figures={FIGURES.map((name) => [t(`stats.${name}`), figures[name]])} />}
        {figures?.played > 0 && <Note>{t('team.playersCards')}</Note>}
        {matchIds.length > 0 && <Heading title={t('team.fixtures')} />}
        {matchIds.slice(0, count).map((matchId) => (
          <MatchRow key={matchId} id={matchId} showsDate />
        ))}
        {page ? count > matchIds.length && <Squad squad={page.squad} /> : <Awaiting path={paths.team(id)} />}
      </FeedPage>
    </Screen>
  );
}
