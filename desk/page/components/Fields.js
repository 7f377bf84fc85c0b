import { html } from 'htm/preact';
import { useId } from 'preact/hooks';
import { parseMinute } from '../../../contract/football.js';
import { useWords } from '../words/context.js';
import { RefusalAt, useIsRefused } from './Panel.js';

/** A labelled input. When the desk refuses the field called `name`, it says why right under it. */
export function Field({ name, label, isInline, inputRef, ...input }) {
  const noticeId = useId();
  const isRefused = useIsRefused(name);
  return html`
    <label class="field ${isInline ? 'inline' : ''}">
      ${label}
      <input
        ref=${inputRef}
        autocomplete="off"
        aria-invalid=${isRefused}
        aria-describedby=${isRefused ? noticeId : undefined}
        ...${input}
      />
    </label>
    <${RefusalAt} id=${noticeId} names=${[name]} />
  `;
}

/** A telephone's keypad has the digits and the plus sign. The browser checks it, since the desk may be away. */
export function MinuteField({ label, value, onChange }) {
  const { words } = useWords();
  return html`
    <${Field}
      name="minute"
      label=${label ?? words.fields.minute}
      isInline
      inputmode="tel"
      inputRef=${(input) => input?.setCustomValidity(parseMinute(value) ? '' : words.refusals.badMinute)}
      value=${value}
      onFocus=${({ target }) => target.select()}
      onInput=${({ target }) => onChange(target.value)}
    />
  `;
}

export function NoteField({ value = '', onChange }) {
  const { words } = useWords();
  const onInput = ({ target }) => onChange(target.value);
  return html`<${Field} name="note" label=${words.fields.note} value=${value} onInput=${onInput} />`;
}

/** `players` can be meant; the rest of the `squad` follows them. `none` is the choice of no player. */
export function PlayerSelect({ label, players, squad, none, value, onChange }) {
  const { words } = useWords();
  const options = (list) =>
    list.map(
      ({ number, name }) => html`<option key=${number} value=${String(number)}>${name} (${number})</option>`,
    );
  const others = squad.filter((player) => !players.includes(player));
  return html`
    <label class="field">
      ${label}
      <select
        value=${String(value ?? '')}
        onChange=${({ target }) => onChange(Number(target.value) || undefined)}
      >
        <option value="">${none}</option>
        ${options(players)}
        ${others.length > 0 && html`<optgroup label=${words.fields.others}>${options(others)}</optgroup>`}
      </select>
    </label>
  `;
}
