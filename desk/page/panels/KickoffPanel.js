import { html } from 'htm/preact';
import { DateTime } from 'luxon';
import { Field, NoteField } from '../components/Fields.js';
import { Panel } from '../components/Panel.js';
import { useWords } from '../words/context.js';
import { useEdits } from './hooks.js';

const localOf = (time) => time.toFormat("yyyy-MM-dd'T'HH:mm");

/** `action` is 'move' or 'replay'. */
export function KickoffPanel({ match, action, send, frame }) {
  const { words } = useWords();
  const kickoff = DateTime.fromISO(match.kickoffUtc);
  const [was, { local, note }, edit] = useEdits(
    { kickoffUtc: match.kickoffUtc, local: localOf(kickoff), note: match.note },
    frame.refusal,
  );

  // The fans' predictions reopen only with a new kickoff.
  const earliest = action === 'replay' ? localOf(kickoff.plus({ minutes: 1 })) : undefined;

  function save() {
    // The field shows no seconds, which the kickoff may have.
    const entry = {
      do: action,
      kickoff: local === was.local ? was.kickoffUtc : DateTime.fromISO(local).toUTC().toISO(),
    };
    send(
      action === 'move'
        ? { ...entry, was: was.kickoffUtc, note: note === was.note ? undefined : note }
        : { ...entry, note },
    );
  }

  return html`
    <${Panel} ...${frame} title=${words.more[action]} onSubmit=${save}>
      ${words.effects[action] && html`<p>${words.effects[action]}</p>`}
      <${Field}
        name="kickoffUtc"
        label=${words.fields.kickoff(kickoff.zoneName)}
        type="datetime-local"
        required
        min=${earliest}
        max="9999-12-31T00:00"
        defaultValue=${was.local}
        onInput=${({ target }) => edit({ local: target.value })}
      />
      <${NoteField} value=${note} onChange=${(typed) => edit({ note: typed })} />
      <button class="primary">${words.more[action]}</button>
    <//>
  `;
}
