import { html } from 'htm/preact';
import { isUnderWay } from '../../../contract/football.js';
import { teamOf } from '../players.js';
import { useWords } from '../words/context.js';

/** On a phone the matches are one under another, and these go from one to the next. Those in play come first. */
export function MatchStrip({ matches }) {
  const { words, say } = useWords();
  if (matches.length < 2) return null;
  const code = (match, side) => (teamOf(match, side) ?? match[`${side}Slot`] ?? '?').toUpperCase();
  return html`
    <nav class="strip" aria-label=${words.days.matches}>
      ${[...matches]
        .sort((a, b) => isUnderWay(b) - isUnderWay(a))
        .map(
          (match) => html`
            <button
              key=${match.id}
              data-repeats
              class=${match.status === 'LIVE' ? 'live' : ''}
              aria-label=${say.pairing(match)}
              onClick=${() => document.getElementById(match.id).scrollIntoView()}
            >
              ${code(match, 'home')} ${say.score(match) ?? '–'} ${code(match, 'away')}
            </button>
          `,
        )}
    </nav>
  `;
}
