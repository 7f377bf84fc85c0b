import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { Icon } from '../components/Icon.js';
import { useWords } from '../words/context.js';
import { Heading } from './Heading.js';
import { useEditorialWords, useTeamName } from './words/index.js';

const MOST_ROWS = 30;

const timeOf = (record) => record.publishedAt ?? record.updatedAt ?? record.date;
// A file that cannot be read has no time, and comes first.
const newestFirst = (a, b) => (timeOf(b) ?? '9').localeCompare(timeOf(a) ?? '9');
const searchable = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

export function RecordList({ kind, records, teams, onAdd, onOpen, onBack }) {
  const { say } = useWords();
  const words = useEditorialWords();
  const teamName = useTeamName(teams);
  const [search, setSearch] = useState('');
  const { title, add, empty } = words.kinds[kind];

  const holderOf = ({ teamId, playerId }) =>
    teams.get(teamId)?.squad.find(({ number }) => `${teamId}-${number}` === playerId)?.name;
  const linesOf = {
    articles: (article) => [article.title, article.category, say.kickoff(article.publishedAt)],
    availability: (note) => [
      note.playerName ?? holderOf(note),
      teamName(note.teamId),
      words.options[note.status],
      note.reason,
    ],
    transfers: (move) => [move.playerName, `${move.fromClub} → ${move.toClub}`, words.options[move.status]],
  }[kind];

  const wanted = searchable(search.trim());
  const rows = [];
  for (const record of (records ?? []).toSorted(newestFirst)) {
    const [name = record.id, ...details] = timeOf(record) ? linesOf(record) : [];
    if (searchable([name, ...details].join(' ')).includes(wanted)) rows.push({ ...record, name, details });
    if (rows.length === MOST_ROWS) break;
  }

  const row = ({ id, name, details, editor, sample, hasFaults }) => html`
    <li key=${id}>
      <button class="row" onClick=${() => onOpen(id)}>
        <span>
          <strong>${name}</strong>
          <small
            >${[...details, editor && words.savedBy(editor), sample && words.sample].filter(Boolean).join(' · ')}</small
          >
          ${hasFaults && html`<small class="error">${words.hasFaults}</small>`}
        </span>
        <${Icon} name="right" tone="muted" />
      </button>
    </li>
  `;

  function whyEmpty() {
    if (!records) return words.loading;
    return records.length === 0 ? empty : words.nothingFound;
  }

  return html`
    <section class="card" aria-label=${title}>
      <${Heading} title=${title} onBack=${onBack} />
      <button class="primary" onClick=${onAdd}>${add}</button>
      ${
        records?.length > MOST_ROWS / 3 &&
        html`<input
          type="search"
          aria-label=${words.search}
          placeholder=${words.search}
          value=${search}
          onInput=${({ target }) => setSearch(target.value)}
        />`
      }
      ${
        rows.length > 0
          ? html`<ul class="rows">
              ${rows.map(row)}
            </ul>`
          : html`<p class="empty">${whyEmpty()}</p>`
      }
      ${rows.length === MOST_ROWS && html`<p class="hint">${words.searchForMore}</p>`}
    </section>
  `;
}
