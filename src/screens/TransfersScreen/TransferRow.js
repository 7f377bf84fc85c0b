import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Row, RowText, Tag, useCalendar, useWording } from '../../components/common';
import { Crest } from '../../components/football';
import { selectTeamIdOfPlayer } from '../../redux';

/** A move. It opens the player, if they are in a squad. */
export function TransferRow({ transfer }) {
  const navigation = useNavigation();
  const { t } = useWording();
  const calendar = useCalendar();
  const { playerId, playerName, status } = transfer;
  const teamId = useSelector((state) => playerId && selectTeamIdOfPlayer(state, playerId));
  const facts = [transfer.feeText, calendar.date(transfer.date), transfer.sample && t('common.sample')];
  const lines = [
    t('transfers.move', { from: transfer.fromClub, to: transfer.toClub }),
    facts.filter(Boolean).join(' · '),
  ];
  const marker = t(`transfers.${status}`);
  const link = teamId && {
    label: [playerName, marker, ...lines].join(', '),
    onPress: () => navigation.navigate('Player', { teamId, id: playerId }),
  };
  return (
    <Row testID="transfer" {...link}>
      {teamId && <Crest teamId={teamId} />}
      <RowText title={playerName} description={lines.join('\n')} />
      <Tag kind={status === 'OFFICIAL' ? 'good' : 'plain'} title={marker} />
    </Row>
  );
}
