import { useSelector } from 'react-redux';
import { Heading, MessageCard, Note, useWording } from '../components/common';
import { Awaiting, FeedPage, Screen, useAnswer } from '../components/feed';
import { AbsenceRow, AbsencesProblem, FigureTiles, Profile } from '../components/football';
import { paths } from '../feed';
import { selectAbsence, selectPlayerFigures } from '../redux';

const FIGURES = ['goals', 'assists', 'minutes', 'matchesPlayed', 'yellow', 'red'];

export function PlayerScreen({ route, navigation }) {
  const { teamId, id } = route.params;
  const { t, team } = useWording();
  const shown = [paths.team(teamId), paths.scorers, paths.availability];
  const page = useAnswer(paths.team(teamId));
  const player = useSelector((state) => selectPlayerFigures(state, teamId, id));
  const absence = useSelector((state) => selectAbsence(state, id));
  const number = player?.number != null && t('team.number', { number: player.number });
  return (
    <Screen path={shown} agePath={paths.scorers}>
      <FeedPage path={shown}>
        {player && (
          <Profile
            teamId={teamId}
            name={player.name}
            facts={[[team(teamId), number].filter(Boolean).join(' · ')]}
            label={`${player.name}, ${team(teamId)}`}
            onPress={() => navigation.navigate('Team', { id: teamId })}
          />
        )}
        {absence && <AbsenceRow absence={absence} onOwnPage />}
        {player && (
          <>
            <Heading title={t('team.statistics')} />
            <FigureTiles figures={FIGURES.map((name) => [t(`stats.${name}`), player[name]])} />
            <Note>{t('tables.addedTime')}</Note>
            <AbsencesProblem />
          </>
        )}
        {!player &&
          (page ? <MessageCard title={t('team.noPlayer')} /> : <Awaiting path={paths.team(teamId)} />)}
      </FeedPage>
    </Screen>
  );
}
