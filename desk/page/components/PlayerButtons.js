import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { useWords } from '../words/context.js';

/**
 * A button for each of `players`, which submits the form with his shirt number unless `onPick` is given.
 * The rest of the `squad` is a tap away, since a lineup or a change may have been missed.
 */
export function PlayerButtons({ label, players, squad = players, remarkOn, isChosen, onPick }) {
  const { words } = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? squad : squad.filter((player) => players.includes(player));
  return html`
    <fieldset class="players">
      <legend>${label}</legend>
      ${[...shown]
        .sort((a, b) => a.number - b.number)
        .map(
          (player) => html`
            <button
              key=${player.number}
              class="player"
              type=${onPick ? 'button' : 'submit'}
              value=${player.number}
              aria-pressed=${isChosen}
              onClick=${() => onPick?.(player.number)}
            >
              <b>${player.number}</b>
              <span>${player.name}${remarkOn?.(player) && html` <small>${remarkOn(player)}</small>`}</span>
            </button>
          `,
        )}
      ${
        shown.length < squad.length &&
        html`
          <button type="button" class="quiet" onClick=${() => setShowsAll(true)}>
            ${words.fields.wholeSquad}
          </button>
        `
      }
    </fieldset>
  `;
}
