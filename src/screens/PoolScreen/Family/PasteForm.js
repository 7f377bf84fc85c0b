import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { useWording } from '../../../components/common';
import { addMessages, previewPaste } from '../../../redux';
import { Form } from './Form';
import { PastePreview } from './PastePreview';

/** The field that the fan pastes a piece of chat into. The app itself never reads the clipboard. */
export function PasteForm({ onClose }) {
  const dispatch = useDispatch();
  const { t } = useWording();
  // Kept out of the state, so that a long chat is not sent back to the field at each change.
  const text = useRef('');
  const [preview, setPreview] = useState(null);

  async function review() {
    const found = await dispatch(previewPaste(text.current));
    if (!found.refusal) Keyboard.dismiss();
    setPreview(found);
  }

  return (
    <>
      <Form
        label={t('family.pasteLabel')}
        hint={t('family.pasteHint')}
        error={preview?.refusal && t(`pool.refusal.${preview.refusal}`)}
        action={t('family.review')}
        multiline
        autoCapitalize="none"
        spellCheck={false}
        onChangeText={(pasted) => {
          text.current = pasted;
          setPreview(null);
        }}
        onSubmit={review}
        onClose={onClose}
      />
      {preview && !preview.refusal && (
        <PastePreview
          preview={preview}
          onConfirm={async (messages) => (await dispatch(addMessages(messages))) && onClose()}
          onClose={() => setPreview(null)}
        />
      )}
    </>
  );
}
