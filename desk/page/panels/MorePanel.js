import { html } from 'htm/preact';
import { Panel } from '../components/Panel.js';
import { SideButtons } from '../components/SideButtons.js';
import { hasBegun, isUnderWay } from '../states.js';
import { useWords } from '../words/context.js';
import { ClockPanel } from './ClockPanel.js';
import { FinishPanel } from './FinishPanel.js';
import { KickoffPanel } from './KickoffPanel.js';
import { NotePanel } from './NotePanel.js';
import { StoppagePanel } from './StoppagePanel.js';

export function MorePanel({ match, open, frame }) {
  const { words } = useWords();
  const { state } = match;
  const option = (label, View, props) =>
    html`<button type="button" onClick=${() => open(View, props)}>${label}</button>`;
  const action = (name, View) => option(words.more[name], View, { action: name });
  const lateEntries = (isShootOut) =>
    html`<${SideButtons} match=${match} open=${open} isShootOut=${isShootOut} />`;
  const isOver = hasBegun(match) && !isUnderWay(match);
  const hasClock = ['LIVE', 'FINISHED'].includes(state) || (hasBegun(match) && match.marks.length > 0);
  const hasShootOut = match.period === 'PENALTIES';

  return html`
    <${Panel} ...${frame} title=${words.more.title}>
      ${isUnderWay(match) && state !== 'SUSPENDED' && action('suspend', StoppagePanel)}
      ${hasClock && option(words.clock.title, ClockPanel)}
      ${state === 'SCHEDULED' && action('postpone', StoppagePanel)}
      ${state === 'ABANDONED' && action('replay', KickoffPanel)} ${action('move', KickoffPanel)}
      ${action('note', NotePanel)} ${isUnderWay(match) && action('abandon', StoppagePanel)}
      ${hasBegun(match) && state !== 'FINISHED' && action('finish', FinishPanel)}
      ${
        (isOver || hasShootOut) &&
        html`<h4>${words.more.missed}</h4>
          ${lateEntries(false)}`
      }
      ${isOver && hasShootOut && lateEntries(true)}
    <//>
  `;
}
