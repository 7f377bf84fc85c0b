import { html } from 'htm/preact';
import { SIDES } from '../../../contract/football.js';
import { nextKicker } from '../football.js';
import { LineupPanel } from '../panels/LineupPanel.js';
import { MorePanel } from '../panels/MorePanel.js';
import { StatsPanel } from '../panels/StatsPanel.js';
import { hasBegun, isUnderWay } from '../states.js';
import { useWords } from '../words/context.js';
import { ClockButton } from './ClockButton.js';
import { SideButtons } from './SideButtons.js';

/** `children` say what became of the entries, right under the buttons that made them. */
export function Controls({ match, now, isBusy, send, open, children }) {
  const { words, say } = useWords();
  const hasTeams = SIDES.every((side) => match[side].team);
  const isShootOut = isUnderWay(match) && match.period === 'PENALTIES';
  const kicker = nextKicker(match);
  const kickHint = kicker ? words.nextKick(say.sideName(match, kicker)) : words.firstKick;
  const tool = (label, View) => html`<button class="quiet" onClick=${() => open(View)}>${label}</button>`;

  return html`
    <div class="stack">
      ${!hasTeams && html`<p class="hint">${words.awaitsTeams}</p>`}
      ${hasTeams && isUnderWay(match) && html`<${SideButtons} match=${match} open=${open} isShootOut=${isShootOut} />`}
      ${match.next && html`<${ClockButton} match=${match} now=${now} isBusy=${isBusy} send=${send} open=${open} />`}
      ${!match.next && isShootOut && html`<p class="clock hint">${kickHint}</p>`} ${children}
      <div class="tools">
        ${hasTeams && tool(words.lineups.title, LineupPanel)}
        ${hasBegun(match) && tool(words.stats.title, StatsPanel)} ${tool(words.more.title, MorePanel)}
      </div>
    </div>
  `;
}
