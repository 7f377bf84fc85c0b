import { html } from 'htm/preact';
import { Panel } from '../components/Panel.js';
import { useWords } from '../words/context.js';

/** A start locks the fans' predictions for good, so one that is long before the kickoff asks first. */
export function EarlyStartPanel({ match, step, send, frame }) {
  const { words, say } = useWords();
  return html`
    <${Panel} ...${frame} title=${words.early.title} onSubmit=${() => send(step)}>
      <p class="notice">${words.early.effect(say.kickoff(match.kickoffUtc))}</p>
      <button class="big primary">${words.early.confirm}</button>
    <//>
  `;
}
