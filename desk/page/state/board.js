// What the desk last said about the tournament, and which matches are on the page.
import { isUnderWay } from '../../../contract/football.js';
import { dayOf, firstDayFrom } from '../schedule.js';
import { ask } from './ask.js';

const POLL_MS = 2000;
const FAULTS_MS = 5000;
const SCHEDULE_MS = 30_000;

export function createBoard({ onChange, onAnswer }) {
  const state = {
    editor: undefined,
    teams: new Map(),
    schedule: [],
    /** Of the newsroom's forms, by kind and field. */
    rules: {},
    day: undefined,
    /** By id. A match stays until the day is changed, so that none goes from under the editor's hand. */
    matches: new Map(),
    faults: [],
    /** Those of articles, absences and the like, which take longer to check. */
    otherFaults: [],
    /** What hand edits have dropped from those files. */
    otherLosses: [],
    silence: undefined,
  };
  let alsoWanted = [];
  let clockOffset = 0;
  let scheduleAt = -Infinity;
  let [lastAsked, lastAnswered] = [0, 0];

  const now = () => Date.now() + clockOffset;

  async function readSchedule() {
    const { answer } = await ask('schedule');
    if (!answer) return;
    scheduleAt = Date.now();
    state.teams = new Map([...state.teams, ...answer.teams.map((team) => [team.id, team])]);
    state.schedule = answer.matches;
    state.rules = answer.rules;
    state.day ??= firstDayFrom(answer.matches, answer.now);
  }

  async function readOtherFaults() {
    const { answer } = await ask('faults');
    if (!answer) return;
    Object.assign(state, { otherFaults: answer.faults, otherLosses: answer.losses });
    onChange();
  }

  async function refresh({ withSchedule = false } = {}) {
    if (withSchedule || Date.now() - scheduleAt > SCHEDULE_MS) await readSchedule();
    const ofTheDay = state.schedule.filter((match) => dayOf(match.kickoffUtc) === state.day);
    const ids = new Set([...ofTheDay.map(({ id }) => id), ...state.matches.keys(), ...alsoWanted]);
    const number = (lastAsked += 1);
    const { answer, silence = 'away' } = await ask(`matches?${new URLSearchParams({ ids: [...ids] })}`);
    if (number <= lastAnswered) return;
    lastAnswered = number;
    state.silence = answer ? undefined : silence;
    if (answer) {
      clockOffset = answer.now - Date.now();
      Object.assign(state, { faults: answer.faults, editor: answer.editor });
      for (const match of answer.matches) state.matches.set(match.id, match);
      onAnswer();
    }
    onChange();
  }

  const poll = (read, pause) => read().finally(() => setTimeout(() => poll(read, pause), pause));

  return {
    state,
    now,
    refresh,
    readOtherFaults,

    start(matchIds) {
      alsoWanted = matchIds;
      document.addEventListener('visibilitychange', () => document.hidden || refresh());
      poll(refresh, POLL_MS);
      poll(readOtherFaults, FAULTS_MS);
    },

    /** The matches under way stay on the page, as do those of `keptIds`. */
    showDay(day, keptIds) {
      state.day = day;
      alsoWanted = keptIds;
      lastAnswered = lastAsked;
      state.matches = new Map(
        [...state.matches].filter(([id, match]) => isUnderWay(match) || keptIds.includes(id)),
      );
      onChange();
      return refresh();
    },
  };
}
