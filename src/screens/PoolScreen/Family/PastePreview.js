import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Dialog, Icon, Tappable, Text, useWhen, useWording } from '../../../components/common';
import { MessageReport } from '../../../components/pool';
import { MAX_PLAYERS } from '../../../pool/family';
import { selectPlayerName } from '../../../redux';
import { TARGET } from '../../../theme';

// A paste can hold thousands of scraps, and nobody reads that far.
const MOST_LISTED = MAX_PLAYERS + 10;

function Sender({ report, isTicked, onToggle }) {
  const { t } = useWording();
  const when = useWhen();
  const { message, counts } = report;
  const name = useSelector((state) => selectPlayerName(state, message.id)) ?? message.name;
  const sent = t('family.sentAt', { when: when(message.sentAt) });
  return (
    <View>
      {counts ? (
        <Tappable
          role="checkbox"
          aria-checked={isTicked}
          label={`${name}, ${sent}`}
          onPress={onToggle}
          style={styles.sender}
        >
          <Icon name={isTicked ? 'check-square' : 'square'} tone="primary" />
          <View style={styles.name}>
            <Text variant="title">{name}</Text>
            <Text variant="caption" tone="muted">
              {sent}
            </Text>
          </View>
        </Tappable>
      ) : (
        <Text variant="title">{name}</Text>
      )}
      <View style={[styles.report, counts && styles.indented]}>
        <MessageReport report={report} />
      </View>
    </View>
  );
}

/** What a paste will change, with a tick for each sender, and each message that could not be read. */
export function PastePreview({ preview: { reports, faults }, onConfirm, onClose }) {
  const { t } = useWording();
  const [ticks, setTicks] = useState(new Map());
  const isTicked = ({ message, isSuggested }) => ticks.get(message.id) ?? Boolean(isSuggested);
  const messages = reports.filter(isTicked).map(({ message }) => message);
  const unlisted = [faults, reports].reduce((sum, list) => sum + Math.max(0, list.length - MOST_LISTED), 0);
  return (
    <Dialog
      title={t('family.previewTitle')}
      confirm={
        reports.some(({ counts }) => counts) && {
          title: t('family.confirm'),
          disabled: messages.length === 0,
          onPress: () => onConfirm(messages),
        }
      }
      onClose={onClose}
    >
      {faults.slice(0, MOST_LISTED).map(({ fault, name, position }) => (
        <View key={position}>
          <Text variant="title" tone="danger">
            {name ? t('family.messageFrom', { position, name }) : t('family.messageAt', { position })}
          </Text>
          <Text variant="figure">{t(`family.faults.${fault}`)}</Text>
        </View>
      ))}
      {reports.slice(0, MOST_LISTED).map((report) => (
        <Sender
          key={report.message.id}
          report={report}
          isTicked={isTicked(report)}
          onToggle={() => setTicks(new Map(ticks).set(report.message.id, !isTicked(report)))}
        />
      ))}
      {unlisted > 0 && <Text tone="muted">{t('family.unlisted', { count: unlisted })}</Text>}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  sender: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TARGET },
  name: { flex: 1 },
  report: { gap: 6 },
  indented: { paddingLeft: 32 },
});
