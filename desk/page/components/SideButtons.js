import { html } from 'htm/preact';
import { CardPanel } from '../panels/CardPanel.js';
import { ChangePanel } from '../panels/ChangePanel.js';
import { GoalPanel } from '../panels/GoalPanel.js';
import { KickPanel } from '../panels/KickPanel.js';
import { useWords } from '../words/context.js';

/** One team's entries. In a shoot-out, the side that `isWaiting` for its turn stands back, but can still be tapped. */
export function SideButtons({ match, side, open, isShootOut, isWaiting }) {
  const { words, say } = useWords();
  const button = (label, look, View, props) => html`
    <button
      type="button"
      class=${look}
      aria-label=${words.forTeam(label, say.sideName(match, side))}
      onClick=${() => open(View, { side, ...props })}
    >
      ${label}${look.includes('big') && html`<small>${say.sideName(match, side)}</small>`}
    </button>
  `;
  return html`
    <div class="side">
      ${
        isShootOut
          ? button(words.kick.true, isWaiting ? 'big' : 'big primary', KickPanel, { scored: true })
          : button(words.types.GOAL, 'big primary', GoalPanel)
      }
      ${isShootOut && button(words.kick.false, '', KickPanel, { scored: false })}
      ${button(words.card, '', CardPanel)} ${!isShootOut && button(words.types.SUB, '', ChangePanel)}
    </div>
  `;
}
