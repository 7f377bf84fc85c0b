import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { Choice } from '../components/Choice.js';
import { MinuteField } from '../components/Fields.js';
import { Panel } from '../components/Panel.js';
import { PlayerButtons } from '../components/PlayerButtons.js';
import { rolesAt, teamOf } from '../players.js';
import { useWords } from '../words/context.js';
import { shirtFrom, useMinute } from './hooks.js';

/** The bench can be booked too. A yellow card for a booked player is entered as his second. */
export function CardPanel({ match, side, send, frame }) {
  const { words, say } = useWords();
  const [colour, setColour] = useState('YELLOW');
  const minute = useMinute(match.entryMinutes.play);
  const team = teamOf(match, side);
  const { playing, canBeBooked, booked } = rolesAt(match, side, say.squadOf(team), { minute: minute.shown });
  const isSecond = (shirt) => colour === 'YELLOW' && booked.some(({ number }) => number === shirt);

  function publish(shirt) {
    const player = shirtFrom(shirt);
    const type = isSecond(player) ? 'SECOND_YELLOW' : colour;
    send({ do: 'add', list: 'events', value: { minute: minute.typed, type, team, player } });
  }

  return html`
    <${Panel} ...${frame} title=${words.forTeam(words.card, say.sideName(match, side))} onSubmit=${publish}>
      <${MinuteField} ...${minute.field} />
      <${Choice}
        label=${words.fields.type}
        options=${['YELLOW', 'RED'].map((one) => [one, words.types[one]])}
        value=${colour}
        onChange=${setColour}
      />
      <${PlayerButtons}
        label=${words.fields.player}
        players=${playing}
        squad=${canBeBooked}
        remarkOn=${({ number }) => isSecond(number) && words.fields.booked}
      />
      <button>${words.official}</button>
    <//>
  `;
}
