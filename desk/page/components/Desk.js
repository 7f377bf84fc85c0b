import { html } from 'htm/preact';
import { useEffect, useState } from 'preact/hooks';
import { SIDES } from '../../../contract/football.js';
import { dayOf, inPageOrder } from '../schedule.js';
import { keep, keptUnder } from '../state/storage.js';
import { Words } from '../words/context.js';
import { english } from '../words/english.js';
import { spanish } from '../words/spanish.js';
import { wordingFor } from '../words/wording.js';
import { DayBar } from './DayBar.js';
import { Faults } from './Faults.js';
import { Finder } from './Finder.js';
import { MatchCard } from './MatchCard.js';
import { MatchStrip } from './MatchStrip.js';

const isAbout = (match, { kind, id }) =>
  kind === 'teams' ? SIDES.some((side) => match[side].team === id) : kind === 'matches' && id === match.id;

export function Desk({ board, outbox }) {
  const { teams, schedule, day, faults, silence } = board.state;
  const [language, setLanguage] = useState(() => keptUnder('language')[0] ?? navigator.language);
  // By match. Each has its own, so that a goal in one match need not wait for a lineup in the other.
  const [panels, setPanels] = useState({});
  const [isFinding, setFinding] = useState(false);
  const [words, otherWords] = language.startsWith('es') ? [spanish, english] : [english, spanish];
  const matches = inPageOrder(board.state.matches.values(), board.now());
  const otherFaults = faults.filter((fault) => !matches.some((match) => isAbout(match, fault)));
  // A match that cannot be read has no card, and may be in play. Without it, or a team, slots stay empty too.
  const isOfMissingFile = ({ kind, id }) =>
    kind === 'teams' ? !teams.has(id) : kind === 'matches' && !schedule.some((match) => match.id === id);
  const looseFaults =
    otherFaults.length > 0 &&
    html`<${Faults} title=${words.faults.elsewhere(otherFaults.length)} faults=${otherFaults} />`;
  const areFaultsFirst = otherFaults.some(isOfMissingFile);

  useEffect(() => {
    document.documentElement.lang = words.code;
    document.title = words.title;
  }, [words]);

  function switchLanguage() {
    keep('language', otherWords.code);
    setLanguage(otherWords.code);
  }

  const showDay = (wanted) =>
    board.showDay(wanted, [...Object.keys(panels).filter((id) => panels[id]), ...outbox.matchIds()]);

  async function goTo(match) {
    setFinding(false);
    await showDay(dayOf(match.kickoffUtc));
    document.getElementById(match.id)?.scrollIntoView();
  }

  return html`
    <${Words.Provider} value=${{ words, say: wordingFor(words, teams) }}>
      <header class="bar">
        <h1>${words.title}</h1>
        <button lang=${otherWords.code} onClick=${switchLanguage}>${otherWords.name}</button>
        ${day && html`<${DayBar} schedule=${schedule} day=${day} now=${board.now()} onDay=${showDay} onFind=${() => setFinding(true)} />`}
      </header>
      <div class="pinned">
        <${MatchStrip} matches=${matches} />
        ${silence && html`<p class="notice" role="alert">${words.silence[silence]}</p>`}
      </div>
      <main>
        ${areFaultsFirst && looseFaults}
        ${isFinding && html`<${Finder} schedule=${schedule} onPick=${goTo} onClose=${() => setFinding(false)} />`}
        ${matches.length === 0 && html`<p class="empty">${day ? words.noMatches : words.loading}</p>`}
        <div class="matches">
          ${matches.map(
            (match) => html`
              <${MatchCard}
                key=${match.id}
                match=${match}
                board=${board}
                outbox=${outbox}
                faults=${faults.filter((fault) => isAbout(match, fault))}
                panel=${panels[match.id]}
                onPanel=${(panel) => setPanels((all) => ({ ...all, [match.id]: panel }))}
              />
            `,
          )}
        </div>
        ${!areFaultsFirst && looseFaults}
      </main>
    <//>
  `;
}
