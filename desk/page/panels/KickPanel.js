import { html } from 'htm/preact';
import { Panel } from '../components/Panel.js';
import { PlayerButtons } from '../components/PlayerButtons.js';
import { takersOf, teamOf } from '../players.js';
import { useWords } from '../words/context.js';
import { shirtFrom } from './hooks.js';

export function KickPanel({ match, side, scored, send, frame }) {
  const { words, say } = useWords();
  const team = teamOf(match, side);
  const squad = say.squadOf(team);
  const publish = (shirt) =>
    send({ do: 'add', list: 'shootout', value: { team, player: shirtFrom(shirt), scored } });
  return html`
    <${Panel}
      ...${frame}
      title=${words.forTeam(words.kick[scored], say.sideName(match, side))}
      onSubmit=${publish}
    >
      <button class="big primary">${words.publishKick}</button>
      <${PlayerButtons} label=${words.fields.taker} players=${takersOf(match, side, squad)} squad=${squad} />
    <//>
  `;
}
