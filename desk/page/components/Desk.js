import { html } from 'htm/preact';
import { useEffect, useState } from 'preact/hooks';
import { hasTeam } from '../../../contract/football.js';
import { Editorial } from '../editorial/Editorial.js';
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

const SECTIONS = ['matches', 'newsroom'];
// After a whole folder is copied over, one for each match would cover the page.
const MOST_ALARMS = 2;

const isAbout = (match, { kind, id }) =>
  kind === 'teams' ? Boolean(id) && hasTeam(match, id) : kind === 'matches' && id === match.id;

/** A choice that outlives a reload. */
function useKept(key, initial) {
  const [value, setValue] = useState(() => keptUnder(key)[0] ?? initial);
  function choose(chosen) {
    keep(key, chosen);
    setValue(chosen);
  }
  return [value, choose];
}

export function Desk({ board, outbox }) {
  const { editor, teams, schedule, day, faults, otherFaults, otherLosses, silence } = board.state;
  const [language, setLanguage] = useKept('language', navigator.language);
  const [section, setSection] = useKept('section', SECTIONS[0]);
  // By match. Each has its own, so that a goal in one match need not wait for a lineup in the other.
  const [panels, setPanels] = useState({});
  const [isFinding, setFinding] = useState(false);
  const [words, otherWords] = language.startsWith('es') ? [spanish, english] : [english, spanish];
  const say = wordingFor(words, teams);
  const showsMatches = section === 'matches';
  const matches = inPageOrder(board.state.matches.values(), board.now());

  // A match that cannot be read has no card, and may be in play. Without it, or a team, slots stay empty too.
  const isOfMissingFile = ({ kind, id, code }) =>
    code === 'matchDeleted' ||
    (kind === 'teams' ? !teams.has(id) : kind === 'matches' && !schedule.some((match) => match.id === id));
  const isOnCard = (fault) =>
    showsMatches && !isOfMissingFile(fault) && matches.some((match) => isAbout(match, fault));
  const looseFaults = [...otherFaults, ...faults.filter((fault) => !isOnCard(fault))];
  const areFaultsFirst = showsMatches ? looseFaults.some(isOfMissingFile) : otherFaults.length > 0;
  const faultList = html`<${Faults}
    title=${words.faults.elsewhere(looseFaults.length)}
    faults=${looseFaults}
  />`;

  useEffect(() => {
    document.documentElement.lang = words.code;
    document.title = words.title;
  }, [words]);

  const showDay = (wanted) =>
    board.showDay(wanted, [...Object.keys(panels).filter((id) => panels[id]), ...outbox.matchIds()]);

  async function goTo(match) {
    setFinding(false);
    await showDay(dayOf(match.kickoffUtc));
    document.getElementById(match.id)?.scrollIntoView();
  }

  function goToLosses({ id }) {
    setSection('matches');
    requestAnimationFrame(() => document.querySelector(`#${id} .losses`)?.scrollIntoView());
  }

  function goToNewsroomLosses() {
    setSection('newsroom');
    scrollTo(0, 0);
  }

  const tab = (name) => html`
    <button
      data-repeats
      aria-current=${name === section ? 'page' : undefined}
      onClick=${() => setSection(name)}
    >
      ${words.sections[name]}
    </button>
  `;
  const lossAlarm = (match) => html`
    <button key=${match.id} class="notice alarm" onClick=${() => goToLosses(match)}>
      ${words.lost.alarm(say.pairing(match, words.versus))}
    </button>
  `;
  const newsroomAlarm = html`
    <button class="notice alarm" onClick=${goToNewsroomLosses}>
      ${words.lost.alarm(words.sections.newsroom)}
    </button>
  `;
  const card = (match) => html`
    <${MatchCard}
      key=${match.id}
      match=${match}
      board=${board}
      outbox=${outbox}
      faults=${faults.filter((fault) => isOnCard(fault) && isAbout(match, fault))}
      panel=${panels[match.id]}
      onPanel=${(panel) => setPanels((all) => ({ ...all, [match.id]: panel }))}
    />
  `;
  const withLosses = matches.filter(({ losses }) => losses.length > 0);

  // Both sections stay drawn, so that a half-filled form in one outlives a visit to the other.
  return html`
    <${Words.Provider} value=${{ words, say }}>
      <header class="bar">
        <div class="title">
          <h1>${words.title}</h1>
          <small>${editor}</small>
        </div>
        <button lang=${otherWords.code} onClick=${() => setLanguage(otherWords.code)}>
          ${otherWords.name}
        </button>
        <nav class="sections" aria-label=${words.sections.title}>${SECTIONS.map(tab)}</nav>
      </header>
      ${showsMatches && day && html`<${DayBar} schedule=${schedule} day=${day} now=${board.now()} onDay=${showDay} onFind=${() => setFinding(true)} />`}
      <div class="pinned">
        ${showsMatches && html`<${MatchStrip} matches=${matches} />`}
        ${silence && html`<p class="notice" role="alert">${words.silence[silence]}</p>`}
        ${withLosses.slice(0, MOST_ALARMS).map(lossAlarm)}
        ${showsMatches && otherLosses.length > 0 && newsroomAlarm}
      </div>
      <main>
        ${areFaultsFirst && faultList}
        <div class="matches" hidden=${!showsMatches}>
          ${isFinding && html`<${Finder} schedule=${schedule} onPick=${goTo} onClose=${() => setFinding(false)} />`}
          ${matches.length === 0 && html`<p class="empty">${day ? words.noMatches : words.loading}</p>`}
          ${matches.map(card)}
        </div>
        <${Editorial} board=${board} isShown=${!showsMatches} />
        ${!areFaultsFirst && faultList}
      </main>
    <//>
  `;
}
