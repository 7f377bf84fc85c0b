import { html } from 'htm/preact';
import { GOAL_TYPES, isGoal, SIDES } from '../../../contract/football.js';
import { Choice } from '../components/Choice.js';
import { MinuteField } from '../components/MinuteField.js';
import { Panel } from '../components/Panel.js';
import { PlayerSelect } from '../components/PlayerSelect.js';
import { across, CARD_TYPES, creditedSide, sideOf } from '../football.js';
import { rolesAt } from '../players.js';
import { useWords } from '../words/context.js';
import { presentValue, useEdits } from './hooks.js';

const NO_PLAYERS = { player: undefined, assist: undefined, off: undefined };

export function CorrectEventPanel({ match, entry, send, frame }) {
  const { words, say } = useWords();
  const [was, value, edit] = useEdits(presentValue(match.events, entry), frame.refusal);
  const types = [GOAL_TYPES, CARD_TYPES].find((family) => family.includes(was.type));
  const ownSide = sideOf(match, value.team);
  const countsFor = creditedSide(match, value);
  const squad = say.squadOf(value.team);
  const roles = rolesAt(match, ownSide, squad, { minute: value.minute || was.minute, without: entry.id });
  const target = { list: 'events', id: entry.id, was };

  function recast(side, type) {
    const { team } = match[across(side, type)];
    edit({
      type,
      team,
      ...(type !== 'GOAL' && { assist: undefined }),
      ...(team !== value.team && NO_PLAYERS),
    });
  }

  const select = (field, label, players, none) => html`
    <${PlayerSelect}
      label=${label}
      players=${players}
      squad=${squad}
      none=${none}
      value=${value[field]}
      onChange=${(shirt) => edit({ [field]: shirt })}
    />
  `;
  const mates = roles.playing.filter(({ number }) => number !== value.player);
  const save = () =>
    send({ do: 'correct', ...target, value: { ...value, minute: value.minute.replace(/\s/g, '') } });

  return html`
    <${Panel} ...${frame} title=${words.correct.title} onSubmit=${save}>
      <p>${say.listed(match, was)}</p>
      <button type="button" class="danger" onClick=${() => send({ do: 'remove', ...target })}>
        ${isGoal(was) ? words.correct.disallow : words.correct.remove}
      </button>
      <${MinuteField} value=${value.minute} onChange=${(minute) => edit({ minute })} />
      <${Choice}
        label=${words.fields.team}
        options=${SIDES.map((side) => [side, say.sideName(match, side)])}
        value=${countsFor}
        onChange=${(side) => recast(side, value.type)}
      />
      ${types && html`<${Choice} label=${words.fields.type} options=${types.map((type) => [type, words.types[type]])} value=${value.type} onChange=${(type) => recast(countsFor, type)} />`}
      ${types === GOAL_TYPES && select('player', words.fields.scorer, roles.playing, words.unknown)}
      ${value.type === 'GOAL' && select('assist', words.fields.assist, mates, words.nobody)}
      ${types === CARD_TYPES && select('player', words.fields.player, roles.canBeBooked, words.official)}
      ${!types && select('off', words.fields.off, roles.canLeave, words.unknown)}
      ${!types && select('player', words.fields.on, roles.canEnter, words.unknown)}
      <button class="primary">${words.save}</button>
    <//>
  `;
}
