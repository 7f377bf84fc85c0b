import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { hasBegun, isUnderWay, SIDES } from '../../../contract/football.js';
import { FinishPanel } from '../panels/FinishPanel.js';
import { LineupPanel } from '../panels/LineupPanel.js';
import { MorePanel } from '../panels/MorePanel.js';
import { StatsPanel } from '../panels/StatsPanel.js';
import { nextKicker, teamOf } from '../players.js';
import { useWords } from '../words/context.js';
import { Panel } from './Panel.js';
import { SideButtons } from './SideButtons.js';

const MOST_EARLY_MS = 15 * 60_000;
// The button becomes its own opposite, so even a slow second tap must miss it.
const REST_MS = 1000;

/** A start locks the fans' predictions for good, so one that is long before the kickoff asks first. */
function EarlyStartPanel({ match, step, send, frame }) {
  const { words, say } = useWords();
  return html`
    <${Panel} ...${frame} title=${words.early.title} onSubmit=${() => send(step)}>
      <p class="notice">${words.early.effect(say.kickoff(match.kickoffUtc))}</p>
      <button class="big primary">${words.early.confirm}</button>
    <//>
  `;
}

function ClockButton({ match, now, isBusy, send, open }) {
  const { words } = useWords();
  const [isResting, setResting] = useState(false);
  const step = match.next;

  function take() {
    if (step.do === 'finish') return open(FinishPanel);
    if (!hasBegun(match) && Date.parse(match.kickoffUtc) - now > MOST_EARLY_MS)
      return open(EarlyStartPanel, { step });
    setResting(true);
    setTimeout(() => setResting(false), REST_MS);
    return send(step);
  }

  const look = step.do === 'start' || step.do === 'resume' ? 'go' : '';
  return html`
    <button class="clock ${look}" disabled=${isBusy || isResting} onClick=${take}>
      ${words.steps[step.do](step.period)}
    </button>
  `;
}

/** `children` say what became of the entries, right under the buttons that made them. */
export function Controls({ match, now, isBusy, send, open, children }) {
  const { words, say } = useWords();
  const hasTeams = SIDES.every((side) => teamOf(match, side));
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
