import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useWording } from '../../../components/common';
import { cleanName, MAX_NAME_LENGTH } from '../../../pool/family';
import { chooseName, ME, renamePlayer, selectMyName, selectPlayerName } from '../../../redux';
import { Form } from './Form';

/** Names the fan, or renames another player on this phone. */
export function NameForm({ id, action, onSaved, onClose }) {
  const dispatch = useDispatch();
  const { t } = useWording();
  // The fan's name as shown may end in a number that tells it from a namesake's.
  const name = useSelector((state) => (id === ME ? selectMyName(state) : selectPlayerName(state, id)));
  const [text, setText] = useState(name);
  const [isRefused, setRefused] = useState(false);
  const ownHint = t('family.yourNameHint') + (name ? '' : `\n${t('family.firstNameHint')}`);

  async function save() {
    setRefused(!cleanName(text));
    if (!cleanName(text) || !(await dispatch(id === ME ? chooseName(text) : renamePlayer(id, text)))) return;
    onClose();
    onSaved?.();
  }

  return (
    <Form
      label={id === ME ? t('family.yourName') : t('family.newName', { name })}
      hint={id === ME ? ownHint : t('family.newNameHint')}
      error={isRefused && t('pool.refusal.noName')}
      action={action ?? t('pool.save')}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        setRefused(false);
      }}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      onSubmit={save}
      onClose={onClose}
    />
  );
}
