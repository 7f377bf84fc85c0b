import { html } from 'htm/preact';
import { DateTime } from 'luxon';
import { useId } from 'preact/hooks';
import { hasTeam, STAGES } from '../../../contract/football.js';
import { Choice } from '../components/Choice.js';
import { useWords } from '../words/context.js';
import { Photo } from './Photo.js';
import { useEditorialWords, useTeamName } from './words/index.js';

const typing = (onChange) => ({ onInput: ({ target }) => onChange(target.value) });

const Text = ({ input, field, value, onChange }) =>
  html`<input
    ...${input}
    ...${typing(onChange)}
    autocomplete="off"
    inputmode=${field.inputMode}
    value=${value}
  />`;

const TextArea = ({ input, value, onChange }) =>
  html`<textarea ...${input} ...${typing(onChange)} value=${value} />`;

function Category({ input, lists, ...rest }) {
  const words = useEditorialWords();
  const used = (lists?.articles ?? []).flatMap(({ category }) => category ?? []);
  const list = `${input.id}-list`;
  return html`
    <${Text} ...${rest} input=${{ ...input, list }} />
    <datalist id=${list}>
      ${[...new Set([...words.categories, ...used])].map((name) => html`<option value=${name} />`)}
    </datalist>
  `;
}

function Time({ input, value, onChange }) {
  const local = value && DateTime.fromISO(value).toFormat("yyyy-MM-dd'T'HH:mm");
  const withZone = (typed) => onChange(typed && (DateTime.fromISO(typed).toISO() ?? typed));
  return html`<input
    ...${input}
    ...${typing(withZone)}
    type="datetime-local"
    max="9999-12-31T00:00"
    defaultValue=${local}
  />`;
}

const Tick = ({ input, value, onChange }) =>
  html`<input
    ...${input}
    type="checkbox"
    checked=${value === 'true'}
    onChange=${({ target }) => onChange(target.checked ? 'true' : '')}
  />`;

function Options({ field, label, value, onChange }) {
  const words = useEditorialWords();
  const options = (field.options ?? []).map((option) => [option, words.options[option]]);
  return html`<${Choice} label=${label} options=${options} value=${value} onChange=${onChange} />`;
}

/** `options` are `{ value, label, item }`. A value that is not among them, as a hand may have typed, is kept. */
function Select({ input, field, options, value, onChange }) {
  const words = useEditorialWords();
  const unlisted =
    value && !options.some((option) => option.value === value) ? [{ value, label: value }] : [];
  const choose = ({ target }) =>
    onChange(target.value, options.find((one) => one.value === target.value)?.item);
  return html`
    <select ...${input} value=${value} onChange=${choose}>
      <option value="">${field.isRequired ? words.choose : words.none}</option>
      ${[...unlisted, ...options].map((one) => html`<option key=${one.value} value=${one.value}>${one.label}</option>`)}
    </select>
  `;
}

/** A transfer's file names no team, but its player's id does. */
const teamOf = ({ team, playerId = '' }) => team ?? playerId.split('-')[0];

function Team({ board, draft, ...rest }) {
  const teamName = useTeamName(board.state.teams);
  const options = [...board.state.teams.keys()]
    .map((id) => ({ value: id, label: teamName(id) }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return html`<${Select} ...${rest} options=${options} value=${teamOf(draft.values)} />`;
}

const playerSelect = (valueOf) =>
  function Player({ board, draft: { kind, was, values }, ...rest }) {
    const team = teamOf(values);
    // A note keeps its player's name after his shirt has passed to another.
    const isNoted = (number) => kind === 'availability' && was.team === team && was.player === `${number}`;
    const options = (board.state.teams.get(team)?.squad ?? []).map((item) => ({
      value: valueOf(team, item.number),
      label: `${(isNoted(item.number) && was.playerName) || item.name} (${item.number})`,
      item,
    }));
    return html`<${Select} ...${rest} options=${options} />`;
  };

/** The team's matches to come, and then each later round, for which the feed finds the team's own match. */
function Match({ board, draft, ...rest }) {
  const { say } = useWords();
  const { schedule } = board.state;
  const own = schedule.filter((match) => hasTeam(match, draft.values.team));
  const isOffered = (match) => match.id === rest.value || Date.parse(match.kickoffUtc) > board.now();
  const reached = Math.max(...own.map(({ stage }) => STAGES.indexOf(stage)));
  const rounds = STAGES.slice(reached + 1).flatMap((stage) => {
    const matches = schedule.filter((match) => match.stage === stage && isOffered(match));
    return matches.find(({ id }) => id === rest.value) ?? matches.at(-1) ?? [];
  });
  const options = [
    ...own.filter(isOffered).map((match) => ({
      value: match.id,
      label: `${say.pairing(match)}, ${say.kickoff(match.kickoffUtc)}`,
    })),
    ...(own.length > 0 ? rounds : []).map((match) => ({ value: match.id, label: say.round(match) })),
  ];
  return html`<${Select} ...${rest} options=${options} />`;
}

const CONTROLS = {
  text: Text,
  sentence: TextArea,
  longText: TextArea,
  category: Category,
  time: Time,
  tick: Tick,
  choice: Options,
  team: Team,
  shirt: playerSelect((team, number) => `${number}`),
  playerId: playerSelect((team, number) => `${team}-${number}`),
  match: Match,
  photo: Photo,
};

/** Someone else saved another value here first. Neither is dropped until the editor chooses. */
function Clash({ field, mine, theirs, onSettle }) {
  const { say } = useWords();
  const { clash, options } = useEditorialWords();
  const shown = field.control === 'time' && theirs ? say.kickoff(theirs) : theirs;
  const choice = (label, chosen) =>
    html`<button type="button" onClick=${() => onSettle(chosen)}>${label}</button>`;
  return html`
    <div class="notice stack prompt" role="group" aria-label=${clash.title}>
      <strong>${clash.title}</strong>
      <blockquote tabindex="0">${(field.options ? options[theirs] : shown) || clash.nothing}</blockquote>
      ${field.control === 'longText' && choice(clash.both, `${theirs}\n\n${mine}`)}
      ${choice(clash.theirs, theirs)} ${choice(clash.mine, mine)}
    </div>
  `;
}

export function Field({ field, error, theirs, onEdit, onSettle, ...context }) {
  const words = useEditorialWords();
  const id = useId();
  const { kind, was, values } = context.draft;
  const [label, hint] = words.kinds[kind].fields[field.name] ?? words.fields[field.name];
  const value = values[field.name] ?? '';
  const input = {
    id,
    'aria-describedby': `${id}-about`,
    'aria-invalid': Boolean(error),
    'aria-required': field.isRequired,
  };
  const onChange = (chosen, item) => onEdit({ [field.name]: chosen, ...field.alsoSets?.(item) });

  return html`
    <div class="entry ${error || theirs !== undefined ? 'refused' : ''}" data-control=${field.control}>
      <label for=${id}>${label}</label>
      <${CONTROLS[field.control]}
        key=${was[field.name]}
        ...${{ ...context, input, field, label, value, onChange }}
      />
      <div id="${id}-about">
        ${error ? html`<small class="error">${error}</small>` : hint && html`<small>${hint}</small>`}
      </div>
      ${theirs !== undefined && html`<${Clash} field=${field} mine=${value} theirs=${theirs} onSettle=${onSettle} />`}
    </div>
  `;
}
