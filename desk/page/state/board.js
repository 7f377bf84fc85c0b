// What the desk last said about the tournament, and which matches are on the page.
import { dayOf, firstDayFrom } from '../schedule.js';
import { isUnderWay } from '../states.js';
import { ask } from './ask.js';

const POLL_MS = 2000;
const SCHEDULE_MS = 30_000;

export function createBoard({ onChange, onHeard }) {
  const state = {
    teams: new Map(),
    schedule: [],
    day: undefined,
    /** By id. A match stays until the day is changed, so that none goes from under the editor's hand. */
    matches: new Map(),
    faults: [],
    /** Entries that left a file without this page asking: `{ matchId, list, id, value }`. */
    vanished: [],
    silence: undefined,
  };
  const removedHere = new Set();
  let alsoWanted = [];
  let clockOffset = 0;
  let scheduleAt = -Infinity;
  let [asked, heard] = [0, 0];

  const now = () => Date.now() + clockOffset;

  function noteVanished(before, after) {
    for (const list of ['events', 'shootout']) {
      const isIn = (entries, id) => entries.some((entry) => entry.id === id);
      state.vanished = state.vanished.filter(({ id }) => !isIn(after[list], id));
      const added = after[list].filter(({ id }) => !isIn(before[list], id));
      // An entry typed by hand gets another id when its minute is mended.
      const isMended = (value) =>
        added.some((entry) => ['team', 'type', 'player'].every((name) => entry.value[name] === value[name]));
      for (const { id, value } of before[list].filter((entry) => !isIn(after[list], entry.id)))
        if (!removedHere.delete(id) && !isMended(value))
          state.vanished.push({ matchId: after.id, list, id, value });
    }
  }

  async function readSchedule() {
    const { answer } = await ask('schedule');
    if (!answer) return;
    scheduleAt = Date.now();
    state.teams = new Map([...state.teams, ...answer.teams.map((team) => [team.id, team])]);
    state.schedule = answer.matches;
    state.day ??= firstDayFrom(answer.matches, answer.now);
  }

  async function refresh({ withSchedule = false } = {}) {
    if (withSchedule || Date.now() - scheduleAt > SCHEDULE_MS) await readSchedule();
    const ofTheDay = state.schedule.filter((match) => dayOf(match.kickoffUtc) === state.day);
    const ids = new Set([...ofTheDay.map(({ id }) => id), ...state.matches.keys(), ...alsoWanted]);
    const turn = (asked += 1);
    const { answer, silence = 'away' } = await ask(`matches?${new URLSearchParams({ ids: [...ids] })}`);
    if (turn <= heard) return;
    heard = turn;
    state.silence = answer ? undefined : silence;
    if (answer) {
      clockOffset = answer.now - Date.now();
      state.faults = answer.faults;
      for (const match of answer.matches) {
        noteVanished(state.matches.get(match.id) ?? match, match);
        state.matches.set(match.id, match);
      }
      onHeard();
    }
    onChange();
  }

  async function poll() {
    await refresh().finally(() => setTimeout(poll, POLL_MS));
  }

  return {
    state,
    now,
    refresh,

    start(matchIds) {
      alsoWanted = matchIds;
      document.addEventListener('visibilitychange', () => document.hidden || refresh());
      poll();
    },

    /** The matches under way stay on the page, as do those of `keptIds`. */
    showDay(day, keptIds) {
      state.day = day;
      alsoWanted = keptIds;
      heard = asked;
      state.matches = new Map(
        [...state.matches].filter(([id, match]) => isUnderWay(match) || keptIds.includes(id)),
      );
      onChange();
      return refresh();
    },

    expectRemoval(ids) {
      for (const id of ids) removedHere.add(id);
    },

    forgetVanished(entry) {
      state.vanished = state.vanished.filter((other) => other !== entry);
      onChange();
    },
  };
}
