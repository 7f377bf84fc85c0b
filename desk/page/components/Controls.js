import { html } from 'htm/preact';
import { SIDES } from '../../../contract/football.js';
import { FinishPanel } from '../panels/FinishPanel.js';
import { LineupPanel } from '../panels/LineupPanel.js';
import { MorePanel } from '../panels/MorePanel.js';
import { StatsPanel } from '../panels/StatsPanel.js';
import { hasBegun, isUnderWay } from '../states.js';
import { useWords } from '../words/context.js';
import { opposite, sideOf } from '../football.js';
import { SideButtons } from './SideButtons.js';

/** A match's buttons. `children` come between those for play and the rest. */
export function Controls({ match, isBusy, send, open, children }) {
  const { words, say } = useWords();
  const { next } = match;
  const hasTeams = SIDES.every((side) => match[side].team);
  const isShootOut = isUnderWay(match) && match.period === 'PENALTIES';
  const lastKick = match.shootout.at(-1)?.value;
  const kicker = lastKick && opposite(sideOf(match, lastKick.team));

  function clock() {
    if (!hasTeams) return html`<p class="hint">${words.awaitsTeams}</p>`;
    if (!next)
      return (
        isShootOut &&
        html`<p class="clock hint">
          ${kicker ? words.nextKick(say.sideName(match, kicker)) : words.firstKick}
        </p>`
      );
    const take = () => (next.do === 'finish' ? open(FinishPanel) : send(next));
    return html`
      <button
        class="clock ${next.do === 'start' || next.do === 'resume' ? 'go' : ''}"
        disabled=${isBusy}
        onClick=${take}
      >
        ${words.steps[next.do](next.period)}
      </button>
    `;
  }

  const typed = (message, label, entry) => html`
    <div class="notice">
      <p>${message}</p>
      <button class="quiet" disabled=${isBusy} onClick=${() => send(entry)}>${label}</button>
    </div>
  `;

  return html`
    <div class="controls stack">
      ${
        isUnderWay(match) &&
        hasTeams &&
        html`
          <div class="sides">
            ${SIDES.map((side) => html`<${SideButtons} match=${match} side=${side} open=${open} isShootOut=${isShootOut} isWaiting=${kicker === opposite(side)} />`)}
          </div>
        `
      }
      ${clock()} ${children}
      <div class="tools">
        ${hasTeams && html`<button class="quiet" onClick=${() => open(LineupPanel)}>${words.lineups.title}</button>`}
        ${hasBegun(match) && html`<button class="quiet" onClick=${() => open(StatsPanel)}>${words.stats.title}</button>`}
        <button class="quiet" onClick=${() => open(MorePanel)}>${words.more.title}</button>
      </div>
      ${match.isMinuteTyped && match.state === 'LIVE' && match.minute && typed(words.typed.minute, words.typed.letRun, { do: 'setMinute', minute: match.minute })}
      ${match.isScoreTyped && isUnderWay(match) && typed(words.typed.score, words.typed.countGoals, { do: 'countGoals' })}
    </div>
  `;
}
