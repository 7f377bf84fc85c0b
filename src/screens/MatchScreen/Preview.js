import { useSelector } from 'react-redux';
import { Heading, Note, useWording } from '../../components/common';
import { AbsenceRow, AbsencesProblem, ResultsSoFar } from '../../components/football';
import { selectAbsencesFrom } from '../../redux';

/** Before kickoff: each side's results and absences, from what the phone already has. */
export function Preview({ match }) {
  const { t } = useWording();
  const absences = useSelector((state) => selectAbsencesFrom(state, match));
  if (!match.homeTeamId && !match.awayTeamId) return <Note>{t('match.undecided')}</Note>;
  return (
    <>
      <ResultsSoFar match={match} />
      <Heading title={t('match.absences')} />
      <AbsencesProblem />
      {absences?.length === 0 && <Note>{t('injuries.none')}</Note>}
      {absences?.map((absence) => (
        <AbsenceRow key={absence.id} absence={absence} showsCrest />
      ))}
    </>
  );
}
