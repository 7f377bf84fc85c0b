import { html } from 'htm/preact';
import { INTERRUPTIONS, scoreText } from '../../../contract/football.js';
import { teamOf } from '../players.js';
import { useWords } from '../words/context.js';

function statusOf({ status, period, minute, awarded, homePens, awayPens }, words) {
  if (awarded) return words.award.state;
  const pens = homePens == null ? undefined : `${words.penalties} ${scoreText(homePens, awayPens)}`;
  if (status === 'LIVE' && period === 'PENALTIES') return pens ?? words.penalties;
  if (status === 'LIVE' && minute) return `${minute}′`;
  return [words.states[status], INTERRUPTIONS.includes(status) && minute && `${minute}′`, pens]
    .filter(Boolean)
    .join(' · ');
}

export function Scoreboard({ match, isCompact }) {
  const { words, say } = useWords();
  const team = (side) => html`
    <span class="team">
      ${teamOf(match, side) && html`<img src="flags/${teamOf(match, side)}" alt="" width="36" height="36" />`}
      ${say.sideName(match, side)}
    </span>
  `;
  return html`
    <header class="scoreboard ${isCompact ? 'compact' : ''}">
      <p class="fixture">${say.kickoff(match.kickoffUtc)} · ${say.round(match)} · ${match.id}</p>
      <h2>${team('home')} <span class="score">${say.score(match) ?? words.versus}</span> ${team('away')}</h2>
      <p class="status ${match.status === 'LIVE' ? 'live' : ''}" role="timer">${statusOf(match, words)}</p>
      ${match.note && html`<p class="note">${match.note}</p>`}
    </header>
  `;
}
