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
  const name = player?.name ?? absence?.playerName;
  const number = player?.number != null && t('team.number', { number: player.number });
  return (
    <Screen path={shown} agePath={paths.scorers}>
      <FeedPage path={shown}>
        {name && (
          <Profile
            teamId={teamId}
            name={name}
            facts={[[team(teamId), number].filter(Boolean).join(' · ')]}
            label={`${name}, ${team(teamId)}`}
            onPress={() => navigation.navigate('Team', { id: teamId })}
          />
        )}
        {absence && <AbsenceRow absence={absence} onOwnPage />}
        {player && (
          <>
            <Heading title={t('team.statistics')} />
            <FigureTiles figures={FIGURES.map((figure) => [t(`stats.${figure}`), player[figure]])} />
            <Note>{t('tables.addedTime')}</Note>
            <AbsencesProblem />
          </>
        )}
        {!player && !page && <Awaiting path={paths.team(teamId)} />}
        {!player &&
          page &&
          (name ? <Note>{t('team.leftSquad')}</Note> : <MessageCard title={t('team.noPlayer')} />)}
      </FeedPage>
    </Screen>
  );
}
