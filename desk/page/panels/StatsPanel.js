import { html } from 'htm/preact';
import { otherSide, SIDES } from '../../../contract/football.js';
import { Panel, RefusalAt } from '../components/Panel.js';
import { useWords } from '../words/context.js';
import { useEdits } from './hooks.js';

export function StatsPanel({ match, send, frame }) {
  const { words, say } = useWords();
  const [wasHome, home, editHome] = useEdits(match.stats.home, frame.refusal);
  const [wasAway, away, editAway] = useEdits(match.stats.away, frame.refusal);
  const [value, edit] = [
    { home, away },
    { home: editHome, away: editAway },
  ];

  function set(side, name, count) {
    edit[side]({ [name]: count });
    if (name === 'possession')
      edit[otherSide(side)]({ possession: count === undefined ? undefined : 100 - count });
  }

  function addOne(side, name) {
    // A shot on target is a shot too.
    for (const counted of name === 'shotsOnTarget' ? [name, 'shots'] : [name])
      set(side, counted, (value[side][counted] ?? 0) + 1);
  }

  function cell(name, side) {
    const label = words.forTeam(words.stats.names[name], say.sideName(match, side));
    return html`
      <div class="counter">
        <input
          type="number"
          inputmode="numeric"
          min="0"
          max=${name === 'possession' ? 100 : 99}
          aria-label=${label}
          value=${String(value[side][name] ?? '')}
          onInput=${({ target }) => set(side, name, target.value === '' ? undefined : Number(target.value))}
        />
        <button
          type="button"
          data-repeats
          aria-label="${words.stats.more}, ${label}"
          onClick=${() => addOne(side, name)}
        >
          +1
        </button>
      </div>
    `;
  }

  const save = () => send({ do: 'stats', was: { home: wasHome, away: wasAway }, value });
  return html`
    <${Panel} ...${frame} title=${words.stats.title} onSubmit=${save}>
      <div class="stats">
        ${SIDES.map((side) => html`<strong>${say.sideName(match, side)}</strong>`)}
        ${Object.entries(words.stats.names).map(([name, title]) => html`<span>${title}</span>${SIDES.map((side) => cell(name, side))}<${RefusalAt} names=${SIDES.map((side) => `stats ${side} ${name}`)} />`)}
      </div>
      <div class="foot"><button class="primary">${words.save}</button></div>
    <//>
  `;
}
