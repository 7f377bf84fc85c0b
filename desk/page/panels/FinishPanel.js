import { html } from 'htm/preact';
import { Panel } from '../components/Panel.js';
import { useWords } from '../words/context.js';

export function FinishPanel({ match, send, frame }) {
  const { words, say } = useWords();
  const { home, away } = match;
  const lacksWinner = match.stage !== 'GROUP' && home.score === away.score && home.pens === away.pens;
  return html`
    <${Panel} ...${frame} title=${words.finish.title} onSubmit=${() => send({ do: 'finish' })}>
      <p class="result">${say.pairing(match)} ${home.pens != null && `(${home.pens}–${away.pens} p)`}</p>
      <p>${words.finish.effect}</p>
      ${lacksWinner && html`<p class="notice">${words.finish.level}</p>`}
      <button class="big primary">${words.finish.confirm}</button>
    <//>
  `;
}
