import { html } from 'htm/preact';
import { scoreText } from '../football.js';
import { useWords } from '../words/context.js';

function statusOf({ state, period, minute, home, away }, words) {
  const pens = home.pens == null ? undefined : `${words.penalties} ${home.pens}–${away.pens}`;
  if (state === 'LIVE' && period === 'PENALTIES') return pens ?? words.penalties;
  if (state === 'LIVE' && minute) return `${minute}′`;
  return [words.states[state], state === 'SUSPENDED' && minute && `${minute}′`, pens]
    .filter(Boolean)
    .join(' · ');
}

export function Scoreboard({ match, isCompact }) {
  const { words, say } = useWords();
  const team = (side) => html`
    <span class="team">
      ${match[side].team && html`<img src="flags/${match[side].team}" alt="" width="36" height="36" />`}
      ${say.sideName(match, side)}
    </span>
  `;
  return html`
    <header class="scoreboard ${isCompact ? 'compact' : ''}">
      <p class="fixture">${say.kickoff(match.kickoffUtc)} · ${say.round(match)} · ${match.id}</p>
      <h2>${team('home')} <span class="score">${scoreText(match) ?? words.versus}</span> ${team('away')}</h2>
      <p class="status ${match.state === 'LIVE' ? 'live' : ''}" role="timer">${statusOf(match, words)}</p>
      ${match.note && html`<p class="note">${match.note}</p>`}
    </header>
  `;
}
