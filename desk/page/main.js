import { html, render } from 'htm/preact';
import { Desk } from './components/Desk.js';
import { ignoreDoubleTaps } from './doubleTaps.js';
import { createBoard } from './state/board.js';
import { createOutbox } from './state/outbox.js';

function draw() {
  render(html`<${Desk} board=${board} outbox=${outbox} />`, document.body);
}

const board = createBoard({ onChange: draw, onHeard: () => outbox.flush() });
const outbox = createOutbox({ board, onChange: draw });

ignoreDoubleTaps(document.body);
draw();
board.start(outbox.matchIds());
