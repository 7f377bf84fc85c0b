import { html } from 'htm/preact';
import { DateTime } from 'luxon';
import { NoteField } from '../components/NoteField.js';
import { Panel } from '../components/Panel.js';
import { useWords } from '../words/context.js';
import { useEdits } from './hooks.js';

/** `action` is 'move' or 'replay'. */
export function KickoffPanel({ match, action, send, frame }) {
  const { words } = useWords();
  const kickoff = DateTime.fromISO(match.kickoffUtc);
  const [was, { local, note }, edit] = useEdits(
    { kickoffUtc: match.kickoffUtc, local: kickoff.toFormat("yyyy-MM-dd'T'HH:mm"), note: match.note },
    frame.refusal,
  );

  function save() {
    const entry = { do: action, kickoff: DateTime.fromISO(local).toUTC().toISO() };
    send(
      action === 'move'
        ? { ...entry, was: was.kickoffUtc, note: note === was.note ? undefined : note }
        : { ...entry, note },
    );
  }

  return html`
    <${Panel} ...${frame} title=${words.more[action]} onSubmit=${save}>
      ${words.effects[action] && html`<p>${words.effects[action]}</p>`}
      <label class="field">
        ${words.fields.kickoff(kickoff.zoneName)}
        <input
          type="datetime-local"
          required
          max="9999-12-31T00:00"
          defaultValue=${was.local}
          onInput=${({ target }) => edit({ local: target.value })}
        />
      </label>
      <${NoteField} value=${note} onChange=${(typed) => edit({ note: typed })} />
      <button class="primary">${words.more[action]}</button>
    <//>
  `;
}
