import { html } from 'htm/preact';
import { useState } from 'preact/hooks';
import { MinuteField } from '../components/Fields.js';
import { Panel } from '../components/Panel.js';
import { PlayerButtons } from '../components/PlayerButtons.js';
import { rolesAt, teamOf } from '../players.js';
import { useWords } from '../words/context.js';
import { shirtFrom, useMinute } from './hooks.js';

/** First who goes off, and then who comes on, which publishes it. */
export function ChangePanel({ match, side, send, frame }) {
  const { words, say } = useWords();
  const [off, setOff] = useState();
  const minute = useMinute(match.entryMinutes.change);
  const team = teamOf(match, side);
  const squad = say.squadOf(team);
  const { canLeave, canEnter } = rolesAt(match, side, squad, { minute: minute.shown });

  const publish = (shirt) =>
    send({
      do: 'add',
      list: 'events',
      value: { minute: minute.typed, type: 'SUB', team, player: shirtFrom(shirt), off },
    });

  return html`
    <${Panel}
      ...${frame}
      title=${words.forTeam(words.types.SUB, say.sideName(match, side))}
      onSubmit=${publish}
    >
      <${MinuteField} ...${minute.field} />
      ${
        off === undefined
          ? html`<${PlayerButtons}
              key="off"
              label=${words.fields.off}
              players=${canLeave}
              squad=${squad}
              onPick=${setOff}
            />`
          : html`
              <${PlayerButtons}
                key="gone"
                label=${words.fields.off}
                players=${squad.filter(({ number }) => number === off)}
                isChosen
                onPick=${() => setOff(undefined)}
              />
              <${PlayerButtons}
                key="on"
                label=${words.fields.on}
                players=${canEnter}
                squad=${squad.filter(({ number }) => number !== off)}
              />
            `
      }
    <//>
  `;
}
