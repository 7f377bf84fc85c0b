import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { useWords } from '../words/context.js';
import { Panel } from './Panel.js';

const plain = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

export function Finder({ schedule, onPick, onClose }) {
  const { words, say } = useWords();
  const [query, setQuery] = useState('');
  const lineOf = (match) => `${say.kickoff(match.kickoffUtc)} · ${say.round(match)} · ${match.id}`;
  const found = schedule.filter((match) => {
    const text = plain(
      [say.pairing(match, ''), say.round(match), match.id, match.homeTeamId, match.awayTeamId].join(' '),
    );
    return plain(query)
      .split(/\s+/)
      .every((word) => text.includes(word));
  });
  return html`
    <div class="card finder">
      <${Panel} title=${words.find.open} onClose=${onClose}>
        <label class="field">
          ${words.find.label}
          <input type="search" value=${query} onInput=${({ target }) => setQuery(target.value)} />
        </label>
        ${found.length === 0 && html`<p>${words.find.none}</p>`}
        <ul class="rows">
          ${found.map(
            (match) => html`
              <li key=${match.id}>
                <button type="button" class="row" onClick=${() => onPick(match)}>
                  <span><strong>${say.pairing(match)}</strong><small>${lineOf(match)}</small></span>
                </button>
              </li>
            `,
          )}
        </ul>
      <//>
    </div>
  `;
}
