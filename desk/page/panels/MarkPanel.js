import { html } from 'htm/preact';
import { DateTime } from 'luxon';
import { useState } from 'preact/hooks';
import { Panel } from '../components/Panel.js';
import { useWords } from '../words/context.js';

/** The time at which a period or a suspension started or ended. */
export function MarkPanel({ mark, send, frame }) {
  const { words, say } = useWords();
  const [opened] = useState(DateTime.fromMillis(mark.at).toFormat("yyyy-MM-dd'T'HH:mm:ss"));
  const [local, setLocal] = useState(opened);
  const save = () => send({ do: 'retime', mark, to: DateTime.fromISO(local).toMillis() });
  return html`
    <${Panel} ...${frame} title=${words.clock.title} onSubmit=${save}>
      <label class="field">
        ${say.mark(mark)}
        <input
          type="datetime-local"
          step="1"
          required
          defaultValue=${opened}
          onInput=${({ target }) => setLocal(target.value)}
        />
      </label>
      <button class="primary">${words.save}</button>
    <//>
  `;
}
