import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { creditedSide, GOAL_TYPES } from '../../../contract/football.js';
import { Choice } from '../components/Choice.js';
import { MinuteField } from '../components/Fields.js';
import { Panel } from '../components/Panel.js';
import { PlayerButtons } from '../components/PlayerButtons.js';
import { rolesAt, teamOf } from '../players.js';
import { useWords } from '../words/context.js';
import { shirtFrom, useMinute } from './hooks.js';

/** `side` is the one that the goal counts for. */
export function GoalPanel({ match, side, send, frame }) {
  const { words, say } = useWords();
  const [type, setType] = useState('GOAL');
  const minute = useMinute(match.entryMinutes.play);
  const team = teamOf(match, creditedSide(side, type));
  const squad = say.squadOf(team);
  const { playing } = rolesAt(match, creditedSide(side, type), squad, { minute: minute.shown });

  const publish = (shirt) =>
    send({
      do: 'add',
      list: 'events',
      value: { minute: minute.typed, type, team, player: shirtFrom(shirt) },
    });

  return html`
    <${Panel}
      ...${frame}
      title=${words.forTeam(words.types.GOAL, say.sideName(match, side))}
      onSubmit=${publish}
    >
      <button class="big primary">${words.goal.publish}</button>
      ${match.status !== 'LIVE' && html`<p class="notice">${words.goal.clockStopped}</p>`}
      <${MinuteField} ...${minute.field} />
      <${Choice}
        label=${words.fields.type}
        options=${GOAL_TYPES.map((one) => [one, words.types[one]])}
        value=${type}
        onChange=${setType}
      />
      <${PlayerButtons} label=${words.goal.orPick} players=${playing} squad=${squad} />
    <//>
  `;
}
