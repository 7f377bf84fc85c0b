import { html } from 'htm/preact';
import { otherSide, SIDES } from '../../../contract/football.js';
import { CardPanel } from '../panels/CardPanel.js';
import { ChangePanel } from '../panels/ChangePanel.js';
import { GoalPanel } from '../panels/GoalPanel.js';
import { KickPanel } from '../panels/KickPanel.js';
import { nextKicker } from '../players.js';
import { useWords } from '../words/context.js';

/** Each team's entries. In a shoot-out, the side that waits for its turn stands back, but can still be tapped. */
export function SideButtons({ match, open, isShootOut }) {
  const { words, say } = useWords();

  function buttonsOf(side) {
    const team = say.sideName(match, side);
    const button = (label, View, { look, ...props } = {}) => html`
      <button
        type="button"
        class=${look}
        aria-label=${words.forTeam(label, team)}
        onClick=${() => open(View, { side, ...props })}
      >
        ${label}${look && html`<small>${team}</small>`}
      </button>
    `;
    const card = button(words.card, CardPanel);
    if (!isShootOut)
      return [
        button(words.types.GOAL, GoalPanel, { look: 'big primary' }),
        card,
        button(words.types.SUB, ChangePanel),
      ];
    const look = nextKicker(match) === otherSide(side) ? 'big' : 'big primary';
    return [
      button(words.kick.true, KickPanel, { look, scored: true }),
      button(words.kick.false, KickPanel, { scored: false }),
      card,
    ];
  }

  return html`<div class="sides">
    ${SIDES.map((side) => html`<div class="side">${buttonsOf(side)}</div>`)}
  </div>`;
}
