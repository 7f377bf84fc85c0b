import { Fragment } from 'react';
import { Heading, Note, useWording } from '../../components/common';
import { PlayerRow } from '../../components/football';

export function Lineups({ detail: { lineups } }) {
  const { t, team } = useWording();
  if (lineups.length === 0) return <Note>{t('match.noLineups')}</Note>;
  return lineups.map(({ teamId, formation, starters }) => (
    <Fragment key={teamId}>
      <Heading title={[team(teamId), formation].filter(Boolean).join(' · ')} />
      {starters.map((player) => (
        <PlayerRow key={player.id} player={player} />
      ))}
    </Fragment>
  ));
}
