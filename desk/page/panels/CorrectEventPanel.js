import { html } from 'htm/preact';
import { creditedSide, GOAL_TYPES, isGoal, sideOf, SIDES } from '../../../contract/football.js';
import { Choice } from '../components/Choice.js';
import { MinuteField, PlayerSelect } from '../components/Fields.js';
import { Panel } from '../components/Panel.js';
import { rolesAt, sideCredited, teamOf } from '../players.js';
import { useWords } from '../words/context.js';
import { presentValue, useEdits } from './hooks.js';

const CARD_TYPES = ['YELLOW', 'SECOND_YELLOW', 'RED'];
const NO_PLAYERS = { player: undefined, assist: undefined, off: undefined };
const BAN_LENGTHS = Array.from({ length: 21 }, (_, length) => length);

/** With no `value`, the ban follows the rules. */
function BanSelect({ value, onChange }) {
  const { words } = useWords();
  return html`
    <label class="field">
      ${words.ban.title}
      <select
        value=${String(value ?? '')}
        onChange=${({ target }) => onChange(target.value ? Number(target.value) : undefined)}
      >
        <option value="">${words.ban.byRules}</option>
        ${BAN_LENGTHS.map((length) => html`<option value=${String(length)}>${words.ban.option(length)}</option>`)}
      </select>
    </label>
  `;
}

export function CorrectEventPanel({ match, entry, send, frame }) {
  const { words, say } = useWords();
  const [was, value, edit] = useEdits(presentValue(match.events, entry), frame.refusal);
  const types = [GOAL_TYPES, CARD_TYPES].find((family) => family.includes(was.type));
  const ownSide = sideOf(match, value.team);
  const countsFor = sideCredited(match, value);
  const squad = say.squadOf(value.team);
  const roles = rolesAt(match, ownSide, squad, { minute: value.minute || was.minute, without: entry.id });
  const target = { list: 'events', id: entry.id, was };

  function recast(side, type) {
    const team = teamOf(match, creditedSide(side, type));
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
  const save = () => send({ do: 'correct', ...target, value: { ...value, ban: value.player && value.ban } });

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
      ${types === CARD_TYPES && value.player && html`<${BanSelect} value=${value.ban} onChange=${(ban) => edit({ ban })} />`}
      ${!types && select('off', words.fields.off, roles.canLeave, words.unknown)}
      ${!types && select('player', words.fields.on, roles.canEnter, words.unknown)}
      <button class="primary">${words.save}</button>
    <//>
  `;
}
