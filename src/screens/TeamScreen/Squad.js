import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { POSITIONS } from '../../../contract';
import { Heading, useWording } from '../../components/common';
import { AbsencesProblem, PlayerRow } from '../../components/football';
import { selectAbsences } from '../../redux';

export function Squad({ squad }) {
  const { t } = useWording();
  const absences = useSelector(selectAbsences);
  const absenceOf = (id) => absences?.find(({ playerId }) => playerId === id)?.status;
  return (
    <>
      <AbsencesProblem />
      {POSITIONS.map((position) => (
        <Fragment key={position}>
          <Heading title={t(`positions.${position}`)} />
          {squad
            .filter((player) => player.position === position)
            .map((player) => (
              <PlayerRow key={player.id} player={player} absence={absenceOf(player.id)} />
            ))}
        </Fragment>
      ))}
    </>
  );
}
