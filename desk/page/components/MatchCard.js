import { html } from 'htm/preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { isUnderWay } from '../../../contract/football.js';
import { expectedAfter } from '../state/expected.js';
import { confirmedEntry, newRequestId } from '../state/outbox.js';
import { useWords } from '../words/context.js';
import { Controls } from './Controls.js';
import { Faults } from './Faults.js';
import { Losses, Receipt, TypedNotices, Unsaved } from './Notices.js';
import { Scoreboard } from './Scoreboard.js';
import { Timeline } from './Timeline.js';

/** `panel` is the form that is open: `{ View, props, request, openedAt }`, and its last `entry` and `refusal`. */
export function MatchCard({ match, board, outbox, faults, panel, onPanel }) {
  const { words, say } = useWords();
  const card = useRef();
  const panelRef = useRef();
  useLayoutEffect(() => {
    panelRef.current = panel;
  });
  const messages = outbox.messagesOf(match.id);
  const isBusy = messages.some(({ status }) => status === 'sending');
  const waiting = messages.filter(({ status }) => status === 'waiting').map(({ entry }) => entry);
  // The scoreboard and the list show only what is saved. The buttons and forms go on from what is waiting.
  const expected = expectedAfter(match, waiting, board.now());

  const send = (entry) => outbox.send(match.id, entry);
  const open = (View, props) => onPanel({ View, props, request: newRequestId(), openedAt: board.now() });

  function close() {
    onPanel(undefined);
    if (!card.current.contains(document.activeElement) && document.activeElement !== document.body) return;
    card.current.focus({ preventScroll: true });
    requestAnimationFrame(() => card.current.scrollIntoView({ block: 'nearest' }));
  }

  /** A refused entry stays in its form, to be mended. Resolves to whether it is on its way. */
  async function sendFromPanel(fields, { staysOpen = false } = {}) {
    // An event happened when its form was opened, however long the editor then takes to find the player.
    const message = await send(
      fields.do === 'add' ? { ...fields, request: panel.request, at: panel.openedAt } : fields,
    );
    const { entry, refusal } = message;
    if (panelRef.current?.request !== panel.request) return false;
    if (refusal) outbox.discard(message);
    if (refusal || staysOpen) onPanel({ ...panel, entry, refusal });
    else close();
    return !refusal;
  }

  const onConfirm = () => sendFromPanel(confirmedEntry(panel.entry, panel.refusal));
  const receipt = outbox.receiptOf(match.id);
  // An earlier entry's confirmation must not pass for that of one which is not saved.
  const showsReceipt = (receipt || isUnderWay(match)) && messages.every(({ status }) => status === 'sending');
  const unsaved = html`<${Unsaved} match=${match} messages=${messages} outbox=${outbox} />`;

  const form = () => html`
    <${panel.View}
      key=${panel.request}
      ...${panel.props}
      match=${expected}
      send=${sendFromPanel}
      open=${open}
      frame=${{ match, onClose: close, onConfirm, isBusy, refusal: panel.refusal }}
    />
  `;
  const controls = () => html`
    <${Controls} match=${expected} now=${board.now()} isBusy=${isBusy} send=${send} open=${open}>
      ${showsReceipt && html`<${Receipt} match=${match} receipt=${receipt} isBusy=${isBusy} send=${send} />`}
      ${unsaved}
    <//>
  `;

  return html`
    <section
      ref=${card}
      id=${match.id}
      class="card"
      tabindex="-1"
      aria-label=${say.pairing(match, words.versus)}
    >
      <${Scoreboard} match=${match} isCompact=${Boolean(panel)} />
      ${panel ? form() : controls()} ${panel && unsaved}
      <${Losses}
        losses=${match.losses}
        nameOf=${(entry) => say.entry(match, entry)}
        isBusy=${isBusy}
        send=${send}
      />
      <${Faults} title=${words.faults.title} faults=${faults} />
      ${!panel && html`<${TypedNotices} match=${match} send=${send} />`}
      ${!panel && html`<${Timeline} match=${match} open=${open} />`}
    </section>
  `;
}
