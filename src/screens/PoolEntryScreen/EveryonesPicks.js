import { useSelector } from 'react-redux';
import { Heading, PickRows, useFamily, useWording } from '../../components';
import { selectOtherPlayerCount } from '../../redux';

export function EveryonesPicks({ id }) {
  const { t } = useWording();
  useFamily();
  if (useSelector(selectOtherPlayerCount) === 0) return null;
  return (
    <>
      <Heading title={t('family.everyonesPicks')} />
      <PickRows id={id} />
    </>
  );
}
