import { useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Heading, Note, Row, Text, useCalendar, useWording } from '../../components/common';

const FIRST_LINES = 10;

/** The latest requests, and all that the log holds on a tap. They are one text, which is far cheaper than a list. */
export function RequestLog({ log }) {
  const { t } = useWording();
  const { time } = useCalendar();
  const { total, newestFirst } = useSyncExternalStore(log.subscribe, log.read);
  const [isWhole, setWhole] = useState(false);
  const shown = isWhole ? newestFirst : newestFirst.slice(0, FIRST_LINES);
  return (
    <>
      <Heading title={t('privacy.requests', { count: total })} />
      <Row>
        <Text testID="requests" variant="figure" style={styles.lines}>
          {shown.map(({ at, path }) => `${time(at)}  GET ${path}`).join('\n')}
        </Text>
      </Row>
      {shown.length < newestFirst.length ? (
        <Button kind="plain" title={t('privacy.moreRequests')} onPress={() => setWhole(true)} />
      ) : (
        <Note>{t('privacy.requestsDetail')}</Note>
      )}
    </>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1, lineHeight: 24 } });
