import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Caveat, Dialog, useWording } from '../../../components/common';
import {
  ME,
  saveDrafts,
  selectMyName,
  selectOtherPlayerCount,
  selectUnsavedIds,
  selectUnsentCount,
} from '../../../redux';
import { GUTTER, useTextScale } from '../../../theme';
import { NameForm } from './NameForm';
import { PasteForm } from './PasteForm';
import { useSendPicks } from './useSendPicks';

/** The buttons that send and take picks, or the form that one of them has opened. */
export function Exchange({ renamedId, onRename }) {
  const dispatch = useDispatch();
  const { t } = useWording();
  const { isLargeText } = useTextScale();
  const send = useSendPicks();
  const name = useSelector(selectMyName);
  const hasOthers = useSelector(selectOtherPlayerCount) > 0;
  const unsentCount = useSelector(selectUnsentCount);
  const unsavedIds = useSelector(selectUnsavedIds);
  const [step, setStep] = useState(null);
  const close = () => setStep(null);
  const sendOnceNamed = () => (name ? send() : setStep('name'));

  if (renamedId) return <NameForm key={renamedId} id={renamedId} onClose={() => onRename(null)} />;
  if (step === 'name') return <NameForm id={ME} action={t('family.send')} onSaved={send} onClose={close} />;
  if (step === 'paste') return <PasteForm onClose={close} />;
  return (
    <>
      {unsentCount > 0 && <Caveat>{t('family.unsent', { count: unsentCount })}</Caveat>}
      <View style={[styles.buttons, !isLargeText && styles.sideBySide]}>
        <Button
          title={t('family.send')}
          onPress={unsavedIds.length > 0 ? () => setStep('save') : sendOnceNamed}
          style={!isLargeText && styles.half}
        />
        <Button
          kind="outlined"
          title={t('family.paste')}
          onPress={() => setStep('paste')}
          style={!isLargeText && styles.half}
        />
      </View>
      {name && !hasOthers ? (
        <Button kind="plain" title={t('family.playingAs', { name })} onPress={() => onRename(ME)} />
      ) : null}
      {step === 'save' && (
        <Dialog
          title={t('family.saveFirst')}
          body={t('family.saveFirstBody', { count: unsavedIds.length })}
          confirm={{
            title: t('family.saveAndSend'),
            onPress: async () => (await dispatch(saveDrafts(unsavedIds))) && sendOnceNamed(),
          }}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { padding: GUTTER, paddingBottom: 0, gap: 8 },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1, paddingHorizontal: 8 },
});
