import { html } from 'htm/preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { newRequestId } from '../state/outbox.js';
import { isUnderWay } from '../states.js';
import { useWords } from '../words/context.js';
import { Controls } from './Controls.js';
import { Faults } from './Faults.js';
import { Problems } from './Problems.js';
import { Receipt } from './Receipt.js';
import { Scoreboard } from './Scoreboard.js';
import { Timeline } from './Timeline.js';
import { TypedNotices } from './TypedNotices.js';

/** `panel` is the form that is open: `{ View, props, request, openedAt, refusal }`. */
export function MatchCard({ match, board, outbox, faults, panel, onPanel }) {
  const { words, say } = useWords();
  const card = useRef();
  const panelRef = useRef();
  useLayoutEffect(() => {
    panelRef.current = panel;
  });
  const parcels = outbox.parcelsOf(match.id);
  const isBusy = parcels.some(({ status }) => status === 'sending');

  const send = (entry, subject) => outbox.send(match.id, entry, subject);
  const open = (View, props) => onPanel({ View, props, request: newRequestId(), openedAt: board.now() });

  function close() {
    onPanel(undefined);
    if (!card.current.contains(document.activeElement) && document.activeElement !== document.body) return;
    card.current.focus({ preventScroll: true });
    requestAnimationFrame(() => card.current.scrollIntoView({ block: 'nearest' }));
  }

  /** A refused entry stays in its form, to be mended. Resolves to whether it is on its way. */
  async function sendFromPanel(entry, { staysOpen = false } = {}) {
    // An event happened when its form was opened, however long the editor then takes to find the player.
    const parcel = await send(
      entry.do === 'add' ? { ...entry, request: panel.request, at: panel.openedAt } : entry,
    );
    if (panelRef.current?.request !== panel.request) return false;
    if (parcel.refusal) outbox.discard(parcel);
    if (parcel.refusal || staysOpen) onPanel({ ...panel, refusal: parcel.refusal });
    else close();
    return !parcel.refusal;
  }

  const receipt = outbox.receiptOf(match.id);
  // An earlier entry's confirmation must not pass for that of one which is not saved.
  const showsReceipt = (receipt || isUnderWay(match)) && parcels.every(({ status }) => status === 'sending');
  const problems = html`<${Problems}
    match=${match}
    parcels=${parcels}
    board=${board}
    outbox=${outbox}
    send=${send}
  />`;

  return html`
    <section
      ref=${card}
      id=${match.id}
      class="card"
      tabindex="-1"
      aria-label=${say.pairing(match, words.versus)}
    >
      <${Scoreboard} match=${match} isCompact=${Boolean(panel)} />
      ${
        panel
          ? html`
              <${panel.View}
                key=${panel.request}
                ...${panel.props}
                match=${match}
                send=${sendFromPanel}
                open=${open}
                frame=${{ onClose: close, isBusy, refusal: panel.refusal }}
              />
            `
          : html`<${Controls} match=${match} now=${board.now()} isBusy=${isBusy} send=${send} open=${open}
              >${showsReceipt && html`<${Receipt} match=${match} receipt=${receipt} isBusy=${isBusy} send=${send} />`}
              ${problems}<//
            >`
      }
      ${panel && problems}
      ${faults.length > 0 && html`<${Faults} title=${words.faults.title} faults=${faults} />`}
      ${!panel && html`<${TypedNotices} match=${match} send=${send} />`}
      ${!panel && html`<${Timeline} match=${match} open=${open} />`}
    </section>
  `;
}
