import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { describeFault } from '../../../contract/faults/index.js';
import { ask } from '../state/ask.js';
import { useWords } from '../words/context.js';
import { useEditorialWords } from './words/index.js';

// The desk checks both again. Checking here spares the editor a long upload that ends in a refusal.
const TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_BYTES = 20_000_000;

/** Resolves to the picture's `name`, or to the `reason` why there is none. */
async function upload(file) {
  if (!TYPES.includes(file.type)) return { reason: 'notPhoto' };
  if (file.size > MAX_BYTES) return { reason: 'tooLarge' };
  const body = new FormData();
  body.append('photo', file, 'photo');
  const { answer, refusal } = await ask('editorial/pictures', body);
  return answer ?? refusal ?? { reason: 'notSent' };
}

/** A photo is sent as soon as it is chosen, so the draft holds only its name. */
export function Photo({ input, value, onChange, onBusy }) {
  const language = useWords().words.code;
  const { photo, refusals } = useEditorialWords();
  const [{ isSending, reason, faults }, setState] = useState({});

  async function choose({ target }) {
    const [file] = target.files;
    if (!file) return;
    setState({ isSending: true });
    onBusy(true);
    const result = await upload(file);
    target.value = '';
    setState(result);
    onBusy(false);
    if (result.name) onChange(result.name);
  }

  const error = faults
    ? describeFault(faults[0], language)
    : (photo[reason] ?? refusals[reason] ?? photo.notSent);
  return html`
    ${value && html`<img src="editorial/pictures?${new URLSearchParams({ name: value })}" alt=${photo.chosen} />`}
    <div class="choice">
      <span class="chip">
        <input ...${input} type="file" accept=${TYPES.join()} disabled=${isSending} onChange=${choose} />
        <span aria-live="polite">${isSending ? photo.sending : photo[value ? 'change' : 'choose']}</span>
      </span>
      ${value && html`<button type="button" class="quiet" onClick=${() => onChange('')}>${photo.remove}</button>`}
    </div>
    ${reason && html`<small class="error" role="alert">${error}</small>`}
  `;
}
