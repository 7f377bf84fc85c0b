import { useState, useSyncExternalStore } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  Dialog,
  Heading,
  MenuRow,
  MessageCard,
  Note,
  Row,
  RowText,
  Text,
  useCalendar,
  useWording,
} from '../../components/common';
import { PublisherRows, Screen } from '../../components/feed';
import { usePrivacy } from '../../components/shell';
import { StoredCounts } from './StoredCounts';

function Erase() {
  const { t } = useWording();
  const { eraseEverything } = usePrivacy();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <MenuRow icon="trash-2" tone="danger" title={t('privacy.erase')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title={t('privacy.erase')}
          body={t('privacy.eraseBody')}
          confirm={{ title: t('privacy.eraseConfirm'), tone: 'danger', onPress: eraseEverything }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function RequestRow({ request: { path, at } }) {
  return (
    <Row testID="request" style={styles.request}>
      <Text variant="figure" tone="muted">
        {useCalendar().time(at)}
      </Text>
      <Text variant="figure" style={styles.path}>{`GET ${path}`}</Text>
    </Row>
  );
}

const renderRequest = ({ item }) => <RequestRow request={item} />;
const keyOf = ({ number }) => String(number);

export function PrivacyScreen() {
  const { t } = useWording();
  const { origin, log } = usePrivacy().feed;
  const requests = useSyncExternalStore(log.subscribe, log.read);
  const explanation = (
    <>
      <MessageCard icon="shield" title={t('privacy.promise')} body={t('privacy.detail')} />
      <PublisherRows />
      <Heading title={t('privacy.stored')} />
      <StoredCounts />
      <Note>{t('privacy.alsoStored')}</Note>
      <Erase />
      <Heading title={t('privacy.address')} />
      <Row>
        <RowText title={origin} description={t('privacy.addressDetail')} />
      </Row>
      <Row>
        <RowText title={t('privacy.stream')} description={t('privacy.streamDetail')} />
      </Row>
      <Heading title={t('privacy.requests', { count: requests.total })} />
      <Row>
        <Text variant="figure" tone="muted" style={styles.path}>
          {t('privacy.requestsDetail')}
        </Text>
      </Row>
    </>
  );
  return (
    <Screen>
      <FlatList
        testID="requests"
        data={requests.newestFirst}
        keyExtractor={keyOf}
        renderItem={renderRequest}
        ListHeaderComponent={explanation}
        windowSize={5}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ request: { minHeight: 0, paddingVertical: 6 }, path: { flex: 1 } });
