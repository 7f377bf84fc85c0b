import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, useWording } from '../../../components/common';
import { ME, selectMyName, selectOtherPlayerCount } from '../../../redux/pool/family';
import { GUTTER } from '../../../theme';
import { NameForm } from './NameForm';
import { PasteForm } from './PasteForm';
import { useSendPicks } from './useSendPicks';

/** The buttons that send and take picks, or the form that one of them has opened. */
export function Exchange({ renamedId, onRename }) {
  const { t } = useWording();
  const send = useSendPicks();
  const name = useSelector(selectMyName);
  const hasOthers = useSelector(selectOtherPlayerCount) > 0;
  const [form, setForm] = useState(null);
  const close = () => setForm(null);

  if (renamedId) return <NameForm key={renamedId} id={renamedId} onClose={() => onRename(null)} />;
  if (form === 'name') return <NameForm id={ME} action={t('family.send')} onSaved={send} onClose={close} />;
  if (form === 'paste') return <PasteForm onClose={close} />;
  return (
    <View style={styles.buttons}>
      <Button icon="send" title={t('family.send')} onPress={name ? send : () => setForm('name')} />
      <Button kind="outlined" icon="clipboard" title={t('family.paste')} onPress={() => setForm('paste')} />
      {name && !hasOthers ? (
        <Button kind="plain" title={t('family.playingAs', { name })} onPress={() => onRename(ME)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { padding: GUTTER, paddingBottom: 0, gap: 8 } });
