import { FeedList, Row, RowText, Screen, Tag, useAnswer, useCalendar, useWording } from '../components';
import { paths } from '../feed';

function TransferRow({ transfer }) {
  const { t } = useWording();
  const calendar = useCalendar();
  const facts = [transfer.feeText, calendar.date(transfer.date), transfer.sample && t('common.sample')];
  const move = t('transfers.move', { from: transfer.fromClub, to: transfer.toClub });
  return (
    <Row testID="transfer">
      <RowText title={transfer.playerName} description={`${move}\n${facts.filter(Boolean).join(' · ')}`} />
      <Tag
        kind={transfer.status === 'OFFICIAL' ? 'good' : 'plain'}
        title={t(`transfers.${transfer.status}`)}
      />
    </Row>
  );
}

const renderTransfer = ({ item }) => <TransferRow transfer={item} />;

export function TransfersScreen() {
  const { t } = useWording();
  return (
    <Screen path={paths.transfers}>
      <FeedList
        path={paths.transfers}
        data={useAnswer(paths.transfers)}
        renderItem={renderTransfer}
        empty={{ icon: 'repeat', title: t('transfers.none') }}
      />
    </Screen>
  );
}
