import { html } from 'htm/preact';
import { creditedSide, GOAL_TYPES } from '../../../contract/football.js';
import { Choice } from '../components/Choice.js';
import { Panel } from '../components/Panel.js';
import { PlayerButtons } from '../components/PlayerButtons.js';
import { rolesAt, sideCredited, teamOf } from '../players.js';
import { useWords } from '../words/context.js';
import { presentValue, shirtFrom, useEdits } from './hooks.js';

/** The scorer of a goal that was published without one. Only now may it turn out to be an own goal. */
export function ScorerPanel({ match, entry, send, frame }) {
  const { words, say } = useWords();
  const [was, value, edit] = useEdits(presentValue(match.events, entry), frame.refusal);
  const side = creditedSide(sideCredited(match, was), value.type);
  const team = teamOf(match, side);
  const squad = say.squadOf(team);
  const { playing } = rolesAt(match, side, squad, value);

  function save(shirt) {
    const assist = value.type === 'GOAL' ? value.assist : undefined;
    send({
      do: 'correct',
      list: 'events',
      id: entry.id,
      was,
      value: { ...value, team, assist, player: shirtFrom(shirt) },
    });
  }

  return html`
    <${Panel} ...${frame} title="${was.minute}′ ${say.headOf(match, was)}" onSubmit=${save}>
      <${Choice}
        label=${words.fields.type}
        options=${GOAL_TYPES.map((one) => [one, words.types[one]])}
        value=${value.type}
        onChange=${(type) => edit({ type })}
      />
      <${PlayerButtons} label=${words.fields.scorer} players=${playing} squad=${squad} />
    <//>
  `;
}
