import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { GOAL_TYPES, isGoal } from '../../../contract/football.js';
import { Choice } from '../components/Choice.js';
import { MinuteField } from '../components/MinuteField.js';
import { Panel } from '../components/Panel.js';
import { PlayerButtons } from '../components/PlayerButtons.js';
import { across, creditedSide } from '../football.js';
import { rolesAt } from '../players.js';
import { useWords } from '../words/context.js';
import { shirtFrom, useMinute } from './hooks.js';

/** `side` is the one that the goal counts for. */
export function GoalPanel({ match, side, send, frame }) {
  const { words, say } = useWords();
  const [type, setType] = useState('GOAL');
  const minute = useMinute(match.entryMinutes.play);
  const { team } = match[across(side, type)];
  const squad = say.squadOf(team);
  const { playing } = rolesAt(match, across(side, type), squad, { minute: minute.shown });
  // Two editors see the same goal.
  const twin = match.events.findLast(
    ({ value }) =>
      isGoal(value) &&
      creditedSide(match, value) === side &&
      Math.abs(parseInt(value.minute) - parseInt(minute.shown)) <= 1,
  );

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
      ${twin && !frame.isBusy && html`<p class="notice">${words.goal.already(say.listed(match, twin.value))}</p>`}
      ${match.state !== 'LIVE' && html`<p class="notice">${words.goal.clockStopped}</p>`}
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
