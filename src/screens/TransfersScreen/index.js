import { useWording } from '../../components/common';
import { FeedList, Screen, useAnswer } from '../../components/feed';
import { paths } from '../../feed';
import { TransferRow } from './TransferRow';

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
