import { html, render } from 'htm/preact';
import { Desk } from './components/Desk.js';
import { createBoard } from './state/board.js';
import { createOutbox } from './state/outbox.js';

const SETTLE_MS = 450;

/**
 * A button changes what is under the finger, so the second half of a double tap would press something else:
 * a scorer, or the end of the half that has just begun. Buttons marked `data-repeats` may be tapped fast.
 */
function ignoreDoubleTaps(page) {
  function onClick(event) {
    if (page.classList.contains('settling')) {
      event.preventDefault();
      event.stopPropagation();
    } else if (event.target.closest('button:not([data-repeats])')) {
      page.classList.add('settling');
      setTimeout(() => page.classList.remove('settling'), SETTLE_MS);
    }
  }
  page.addEventListener('click', onClick, { capture: true });
}

function draw() {
  render(html`<${Desk} board=${board} outbox=${outbox} />`, document.body);
}

const board = createBoard({ onChange: draw, onAnswer: () => outbox.flush() });
const outbox = createOutbox({ board, onChange: draw });

ignoreDoubleTaps(document.body);
draw();
board.start(outbox.matchIds());
