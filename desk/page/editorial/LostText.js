import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { Losses } from '../components/Notices.js';
import { ask } from '../state/ask.js';
import { newRequestId } from '../state/outbox.js';
import { useEditorialWords } from './words/index.js';

/** What hand edits have dropped from the files that the forms saved. */
export function LostText({ board }) {
  const words = useEditorialWords();
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState();
  const losses = board.state.otherLosses;

  function nameOf({ do: action, kind, name, fields }) {
    const labels = fields.map((field) => (words.kinds[kind].fields[field] ?? words.fields[field])?.[0]);
    const lost = action === 'withdraw' ? words.lostWithdrawal : labels.filter(Boolean).join(', ');
    return [words.kinds[kind].one, name, lost].filter(Boolean).join(' · ');
  }

  async function send({ do: action, losses: ids }) {
    setBusy(true);
    setFailure();
    for (const { id, kind, recordId } of losses.filter((loss) => ids.includes(loss.id))) {
      const answer = { request: newRequestId(), do: action, kind, recordId, loss: id };
      const { refusal, silence } = await ask('editorial/losses', answer);
      if (refusal || silence) setFailure({ id, reason: refusal?.reason ?? silence });
    }
    await Promise.all([board.readOtherFaults(), board.refresh({ withSchedule: true })]);
    setBusy(false);
  }

  const hasFailed = !isBusy && losses.some(({ id }) => id === failure?.id);
  return html`
    <${Losses} losses=${losses} nameOf=${nameOf} isBusy=${isBusy} send=${send} />
    ${hasFailed && html`<p class="notice failed" role="alert">${words.refusals[failure.reason] ?? words.refusals.defect}</p>`}
  `;
}
