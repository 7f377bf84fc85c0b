import { html } from 'htm/preact';
import { scoreText } from '../../../contract/football.js';
import { Panel } from '../components/Panel.js';
import { useWords } from '../words/context.js';

export function FinishPanel({ match, send, frame }) {
  const { words, say } = useWords();
  const { homePens, awayPens, lacksWinner } = match;
  // The desk asks for itself unless this form has shown the warning.
  const finish = () => send({ do: 'finish', confirmed: lacksWinner ? [`noWinner ${match.id}`] : [] });
  return html`
    <${Panel} ...${frame} title=${words.finish.title} onSubmit=${finish}>
      <p class="result">
        ${say.pairing(match)} ${homePens != null && `(${scoreText(homePens, awayPens)} p)`}
      </p>
      <p>${words.finish.effect}</p>
      ${lacksWinner && html`<p class="notice">${words.refusals.noWinner}</p>`}
      <button class="big primary">${words.finish.confirm}</button>
    <//>
  `;
}
