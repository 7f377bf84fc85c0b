import { html } from 'htm/preact';
import { DateTime } from 'luxon';
import { useState } from 'preact/hooks';
import { Field, MinuteField } from '../components/Fields.js';
import { Panel } from '../components/Panel.js';
import { useWords } from '../words/context.js';
import { useMinute } from './hooks.js';

/** The time at which a period or a suspension started or ended. */
function MarkPanel({ mark, send, frame }) {
  const { words, say } = useWords();
  const [opened] = useState(DateTime.fromMillis(mark.at).toFormat("yyyy-MM-dd'T'HH:mm:ss"));
  const [local, setLocal] = useState(opened);
  const save = () => send({ do: 'retime', mark, to: DateTime.fromISO(local).toMillis() });
  return html`
    <${Panel} ...${frame} title=${words.clock.title} onSubmit=${save}>
      <${Field}
        name="time"
        label=${say.mark(mark)}
        type="datetime-local"
        step="1"
        required
        defaultValue=${opened}
        onInput=${({ target }) => setLocal(target.value)}
      />
      <button class="primary">${words.save}</button>
    <//>
  `;
}

export function ClockPanel({ match, send, open, frame }) {
  const { words, say } = useWords();
  const minute = useMinute(match.entryMinutes.play);
  const last = match.marks.at(-1);
  const isRunning = match.status === 'LIVE' && match.period !== 'PENALTIES';
  const setMinute = () => (minute.typed ? send({ do: 'setMinute', minute: minute.typed }) : frame.onClose());
  const undoing = (label, entry) =>
    html`<button type="button" class="danger" onClick=${() => send(entry)}>${label}</button>`;

  return html`
    <${Panel} ...${frame} title=${words.clock.title} onSubmit=${setMinute}>
      ${
        isRunning &&
        html`
          <${MinuteField} ...${minute.field} label=${words.clock.shouldSay} />
          <button class="primary">${words.clock.set}</button>
        `
      }
      <ul class="rows" aria-label=${words.clock.times}>
        ${match.marks.map(
          (mark) => html`
            <li>
              <button type="button" class="row" onClick=${() => open(MarkPanel, { mark })}>
                <span>${say.mark(mark)}</span> <strong>${say.time(mark.at)}</strong>
              </button>
            </li>
          `,
        )}
      </ul>
      ${
        match.status === 'FINISHED'
          ? undoing(words.clock.reopen, { do: 'reopen' })
          : last && undoing(words.clock.takeBack(say.mark(last)), { do: 'takeBack', mark: last })
      }
    <//>
  `;
}
