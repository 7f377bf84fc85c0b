import { html } from 'htm/preact';
import { isUnderWay } from '../states.js';
import { useWords } from '../words/context.js';

/** A minute or a score that the file states wins over the desk's, until the editor lets it go. */
export function TypedNotices({ match, send }) {
  const { typed } = useWords().words;
  const { minute } = match;
  const notice = (message, label, entry) => html`
    <div class="notice">
      <p>${message}</p>
      <button class="quiet" onClick=${() => send(entry)}>${label}</button>
    </div>
  `;
  return [
    match.isMinuteTyped &&
      match.state === 'LIVE' &&
      notice(typed.minute, typed.letRun, { do: 'setMinute', minute }),
    match.isScoreTyped && isUnderWay(match) && notice(typed.score, typed.countGoals, { do: 'countGoals' }),
  ];
}
