import { memo } from 'react';
import { useSelector } from 'react-redux';
import { MessageCard, useWording } from '../../../components/common';
import { Awaiting } from '../../../components/feed';
import { paths } from '../../../feed';
import { selectHasMatches, selectKnockoutLinks } from '../../../redux';
import { Board } from './Board';

export const Bracket = memo(function Bracket({ opening }) {
  const { t } = useWording();
  const hasMatches = useSelector(selectHasMatches);
  const links = useSelector(selectKnockoutLinks);
  if (!hasMatches) return <Awaiting path={paths.matches} />;
  return links.length > 0 ? (
    <Board links={links} openingId={opening?.id} />
  ) : (
    <MessageCard title={t('bracket.none')} />
  );
});
