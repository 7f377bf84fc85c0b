// A desk for tests, used through its own requests, and what the feed makes of its folder.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createContentStore } from '../../server/content/store.js';
import { editionOf } from '../../server/feed/edition.js';
import { folderWith, groupFolderWith, matchFile, writeFiles } from '../../server/test/folders.js';
import { addEditor } from '../access/editors.js';
import { startDesk } from '../server.js';

export const MINUTE = 60_000;
export const KICKOFF = Date.parse('2026-06-24T22:00:00Z');

export const IN_PLAY = 'status: LIVE\nperiods:\n  FIRST_HALF: { start: 2026-06-24T22:00:00Z }';

export const event = (value) => ({ do: 'add', list: 'events', value });
export const goal = (team, more) => event({ type: 'GOAL', team, ...more });
export const kick = (team, scored, player) => ({
  do: 'add',
  list: 'shootout',
  value: { team, player, scored },
});
export const removal = ({ id, value }, list = 'events') => ({ do: 'remove', list, id, was: value });
export const correction = ({ id, value }, more, list = 'events') => ({
  do: 'correct',
  list,
  id,
  was: value,
  value: { ...value, ...more },
});
export const undoOf = ({ request }) => ({ do: 'undo', of: request });
export const statistics = (value, was = { home: {}, away: {} }) => ({ do: 'stats', was, value });
export const answerTo = (action, ...losses) => ({ do: action, losses: losses.map(({ id }) => id) });

export const ELEVEN = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

export const knockoutFile = (lines) => matchFile(lines).replace('group: C\n', '').replace('GROUP', 'R32');

const newRequest = () => randomBytes(6).toString('hex');

export function clientOf(url) {
  /** Resolves to the answer's body, with its `status`. */
  async function enter(entry, id = 'm50') {
    const response = await fetch(`${url}matches/${id}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ request: newRequest(), ...entry }),
    });
    return { status: response.status, ...(await response.json()) };
  }

  /** Says yes to every question, and gives those that were `asked` with the last answer. */
  async function insist(fields, id, asked = []) {
    const entry = { request: newRequest(), ...fields };
    const answer = await enter({ ...entry, confirmed: asked }, id);
    return answer.question ? insist(entry, id, [...asked, answer.question]) : { ...answer, asked };
  }

  async function save(entry, id) {
    const answer = await enter(entry, id);
    assert.equal(answer.status, 200, JSON.stringify([entry, answer]));
    return answer;
  }

  const get = async (address) => (await fetch(url + address)).json();
  const board = (id = 'm50') => get(`matches?ids=${id}`);
  const match = async (id = 'm50') => (await board(id)).matches.find((one) => one.id === id);
  return { url, enter, insist, save, get, board, match };
}

/** The address of a running desk for the editor who has this key. */
export const urlFor = (key, deskUrl) => new URL(`/${key}/`, deskUrl).href;

/** What a feed that starts now serves from the folder. */
export async function published(folder, now) {
  const { content, faults } = await createContentStore(folder, { now: () => now }).load();
  return { edition: editionOf(content, { now, isReplay: false }), faults };
}

/** A desk in this process, on a clock that the test moves. Its one match is Morocco–Haiti, m50, in `file`. */
export async function deskWith(t, text = matchFile(IN_PLAY), file = 'matches/m50.yaml') {
  const folder = groupFolderWith({ [file]: text });
  const stateFolder = folderWith();
  const keys = ['Ana', 'Luis'].map((name) => addEditor(stateFolder, name));
  let now = KICKOFF + 10.5 * MINUTE;

  /** Ana's client, with Luis's as her `colleague`. */
  async function start() {
    const { url, stop } = await startDesk({ contentFolder: folder, stateFolder, port: 0, now: () => now });
    t.after(stop);
    const [ana, luis] = keys.map((key) => clientOf(urlFor(key, url)));
    return { ...ana, colleague: luis };
  }

  const read = () => readFileSync(path.join(folder, file), 'utf8');
  const write = (typed) => writeFiles(folder, { [file]: typed });
  return {
    ...(await start()),
    folder,
    stateFolder,
    read,
    write,
    /** Another desk on the same folders, as after a restart. */
    another: start,
    now: () => now,
    pass: (minutes) => (now += minutes * MINUTE),
    editByHand: (from, to) => write(read().replace(from, to)),
    async feed() {
      const { edition, faults } = await published(folder, now);
      const detail = edition.match('m50');
      return { ...detail, faults, score: `${detail.match.homeScore}–${detail.match.awayScore}` };
    },
  };
}
