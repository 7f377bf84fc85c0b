// What a match's card says about its entries: saved, not yet saved, or lost from the file.
import { html } from 'htm/preact';
import { isUnderWay } from '../../../contract/football.js';
import { confirmedEntry } from '../state/outbox.js';
import { useWords } from '../words/context.js';

const CANNOT_BE_UNDONE = ['undo', 'restore', 'dismiss'];

const action = (label, onClick, name) =>
  html`<button class="quiet" aria-label=${name} onClick=${onClick}>${label}</button>`;

/** What this page last saved for the match. Its place is always there, so that nothing moves when it fills. */
export function Receipt({ match, receipt, isBusy, send }) {
  const { words, say } = useWords();
  if (isBusy || !receipt)
    return html`<div class="receipt" role="status">
      <p>${isBusy ? words.receipt.sending : words.receipt.idle}</p>
    </div>`;

  const { entry, at, isChanged } = receipt;
  const unchanged = entry.losses ? words.lost.answered : words.receipt.unchanged;
  const canUndo = isChanged && !CANNOT_BE_UNDONE.includes(entry.do);
  return html`
    <div class="receipt saved" role="status">
      <p>
        <strong>${say.entry(match, entry)}</strong>
        <small>✓ ${isChanged ? words.receipt.saved(say.time(at)) : unchanged}</small>
      </p>
      ${canUndo && action(words.receipt.undo, () => send({ do: 'undo', of: entry.request }))}
    </div>
  `;
}

/** The entries made on this page that the desk has not confirmed, has refused, or asks about. */
export function Unsaved({ match, messages, outbox }) {
  const { words, say } = useWords();
  const { receipt } = words;

  function notice(message, index) {
    const { entry, status, refusal } = message;
    const state = status === 'waiting' && index > 0 ? receipt.behind : receipt[status];
    const again = refusal?.question
      ? action(words.question.yes, () => outbox.deliver(message, confirmedEntry(entry, refusal)))
      : action(receipt.again, () => outbox.deliver(message));
    return html`
      <div key=${entry.request} class="notice ${refusal && !refusal.question ? 'failed' : ''}" role="alert">
        <p>
          <strong>${say.entry(match, entry)}</strong>
          <small>${state} ${refusal && say.refusal(refusal, { match })}</small>
        </p>
        ${again} ${action(receipt.discard, () => outbox.discard(message))}
      </div>
    `;
  }
  return messages.filter(({ status }) => status !== 'sending').map(notice);
}

/** What a hand edit has dropped. It is on every editor's page until one of them answers. */
export function Losses({ losses, nameOf, isBusy, send }) {
  const { words, say } = useWords();
  const { lost } = words;
  if (losses.length === 0) return null;

  const answers = (ids, [restore, dismiss]) => html`
    <fieldset class="answers" disabled=${isBusy}>
      <button class="primary" onClick=${() => send({ do: 'restore', losses: ids })}>${restore}</button>
      ${action(dismiss, () => send({ do: 'dismiss', losses: ids }))}
    </fieldset>
  `;
  // The statistics may have been saved many times over.
  const distinct = (entries) => [...new Map(entries.map((one) => [nameOf(one.entry), one]))];
  const row = ({ id, entries }) => html`
    <li key=${id}>
      ${distinct(entries).map(([name, one]) => html`<p><strong>${name}</strong><small>${say.signature(one)}</small></p>`)}
      ${answers([id], [lost.restore, lost.dismiss])}
    </li>
  `;
  const all = losses.map(({ id }) => id);
  return html`
    <section class="notice losses" role="alert" aria-label=${lost.title}>
      <h3>${lost.title}</h3>
      ${losses.length > 1 && answers(all, [lost.restoreAll, lost.dismissAll])}
      <ul>
        ${losses.map(row)}
      </ul>
    </section>
  `;
}

/** A minute or a score that the file states wins over the desk's, until the editor lets it go. */
export function TypedNotices({ match, send }) {
  const { typed } = useWords().words;
  const { minute } = match;
  const notice = (message, label, entry) => html`
    <div class="notice">
      <p>${message}</p>
      ${action(label, () => send(entry))}
    </div>
  `;
  return [
    match.isMinuteTyped &&
      match.status === 'LIVE' &&
      notice(typed.minute, typed.letRun, { do: 'setMinute', minute }),
    match.isScoreTyped && isUnderWay(match) && notice(typed.score, typed.countGoals, { do: 'countGoals' }),
  ];
}
