import { useSelector } from 'react-redux';
import { Heading, useWording } from '../../components/common';
import { PickRows, useFamily } from '../../components/pool';
import { selectOtherPlayerCount } from '../../redux/pool/family';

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
