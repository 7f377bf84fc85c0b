import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { EarlyStartPanel } from '../panels/EarlyStartPanel.js';
import { FinishPanel } from '../panels/FinishPanel.js';
import { hasBegun } from '../states.js';
import { useWords } from '../words/context.js';

const MOST_EARLY_MS = 15 * 60_000;
// The button becomes its own opposite, so even a slow second tap must miss it.
const REST_MS = 1000;

export function ClockButton({ match, now, isBusy, send, open }) {
  const { words } = useWords();
  const [isResting, setResting] = useState(false);
  const step = match.next;

  function take() {
    if (step.do === 'finish') return open(FinishPanel);
    if (!hasBegun(match) && Date.parse(match.kickoffUtc) - now > MOST_EARLY_MS)
      return open(EarlyStartPanel, { step });
    setResting(true);
    setTimeout(() => setResting(false), REST_MS);
    return send(step);
  }

  const look = step.do === 'start' || step.do === 'resume' ? 'go' : '';
  return html`
    <button class="clock ${look}" disabled=${isBusy || isResting} onClick=${take}>
      ${words.steps[step.do](step.period)}
    </button>
  `;
}
