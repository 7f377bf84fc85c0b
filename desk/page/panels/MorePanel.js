// What is seldom needed: stoppages, the note, an awarded result, late entries and the journal.
import { html } from 'htm/preact';
import { useEffect, useState } from 'preact/hooks';
import { hasBegun, isUnderWay, SIDES } from '../../../contract/football.js';
import { NoteField } from '../components/Fields.js';
import { Panel } from '../components/Panel.js';
import { SideButtons } from '../components/SideButtons.js';
import { teamOf } from '../players.js';
import { ask } from '../state/ask.js';
import { useWords } from '../words/context.js';
import { AwardPanel } from './AwardPanel.js';
import { ClockPanel } from './ClockPanel.js';
import { FinishPanel } from './FinishPanel.js';
import { useEdits } from './hooks.js';
import { KickoffPanel } from './KickoffPanel.js';

/** `action` is 'suspend', 'abandon' or 'postpone'. */
function StoppagePanel({ match, action, send, frame }) {
  const { words } = useWords();
  const [note, setNote] = useState();
  return html`
    <${Panel} ...${frame} title=${words.more[action]} onSubmit=${() => send({ do: action, note })}>
      <p>${words.effects[action]}</p>
      <${NoteField} value=${note ?? match.note} onChange=${setNote} />
      <button class="big primary">${words.more[action]}</button>
    <//>
  `;
}

function NotePanel({ match, send, frame }) {
  const { words } = useWords();
  const [was, { note }, edit] = useEdits({ note: match.note }, frame.refusal);
  return html`
    <${Panel}
      ...${frame}
      title=${words.more.note}
      onSubmit=${() => send({ do: 'note', was: was.note, value: note })}
    >
      <${NoteField} value=${note} onChange=${(typed) => edit({ note: typed })} />
      <button class="primary">${words.save}</button>
    <//>
  `;
}

function JournalPanel({ match, frame }) {
  const { words, say } = useWords();
  const [{ answer, silence }, setOutcome] = useState({});
  useEffect(() => void ask(`matches/${match.id}/journal`).then(setOutcome), [match.id]);
  const row = (one) => html`
    <li>
      <p class="row">
        <span>${say.entry(match, one.entry)}<small>${say.signature(one)}</small></span>
      </p>
    </li>
  `;
  return html`
    <${Panel} ...${frame} title=${words.more.journal}>
      ${silence && html`<p class="hint">${words.journal.failed}</p>`}
      ${answer?.entries.length === 0 && html`<p class="hint">${words.journal.empty}</p>`}
      <ul class="rows">
        ${answer?.entries.map(row)}
      </ul>
    <//>
  `;
}

export function MorePanel({ match, open, frame }) {
  const { words } = useWords();
  const { status } = match;
  const option = (label, View, props) =>
    html`<button type="button" onClick=${() => open(View, props)}>${label}</button>`;
  const action = (name, View) => option(words.more[name], View, { action: name });
  const lateEntries = (isShootOut) =>
    html`<${SideButtons} match=${match} open=${open} isShootOut=${isShootOut} />`;
  const isOver = hasBegun(match) && !isUnderWay(match);
  const hasClock =
    !match.awarded && (['LIVE', 'FINISHED'].includes(status) || (hasBegun(match) && match.marks.length > 0));
  const hasTeams = SIDES.every((side) => teamOf(match, side));
  const hasShootOut = match.period === 'PENALTIES';

  return html`
    <${Panel} ...${frame} title=${words.more.title}>
      ${isUnderWay(match) && status !== 'SUSPENDED' && action('suspend', StoppagePanel)}
      ${hasClock && option(words.clock.title, ClockPanel)}
      ${status === 'SCHEDULED' && action('postpone', StoppagePanel)}
      ${status === 'ABANDONED' && action('replay', KickoffPanel)} ${action('move', KickoffPanel)}
      ${action('note', NotePanel)} ${isUnderWay(match) && action('abandon', StoppagePanel)}
      ${hasBegun(match) && status !== 'FINISHED' && action('finish', FinishPanel)}
      ${hasTeams && action('award', AwardPanel)} ${action('journal', JournalPanel)}
      ${
        (isOver || hasShootOut) &&
        html`<h4>${words.more.missed}</h4>
          ${lateEntries(false)}`
      }
      ${isOver && hasShootOut && lateEntries(true)}
    <//>
  `;
}
