// A desk for tests, used through its own requests, and what the feed makes of its folder.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createContentStore } from '../../server/content/store.js';
import { editionOf } from '../../server/feed/edition.js';
import { groupFolderWith, matchFile, writeFiles } from '../../server/test/folders.js';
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
export const undoOf = ({ changes }) => ({ do: 'undo', changes });

export function clientOf(url) {
  /** Resolves to the answer's body, with its `status`. */
  async function enter(entry, id = 'm50') {
    const response = await fetch(`${url}matches/${id}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ request: randomBytes(4).toString('hex'), ...entry }),
    });
    return { status: response.status, ...(await response.json()) };
  }

  async function save(entry, id) {
    const answer = await enter(entry, id);
    assert.equal(answer.status, 200, `${JSON.stringify(entry)}: ${answer.reason} ${answer.detail}`);
    return answer;
  }

  const board = async (id = 'm50') => (await fetch(`${url}matches?ids=${id}`)).json();
  const match = async (id = 'm50') => (await board(id)).matches.find((one) => one.id === id);
  return { url, enter, save, board, match };
}

/** What a feed that starts now serves from the folder. */
export async function published(folder, now) {
  const { content, faults } = await createContentStore(folder, { now: () => now }).load();
  return { edition: editionOf(content, { now, isReplay: false }), faults };
}

/** A desk in this process, on a clock that the test moves. Its one match is Morocco–Haiti, m50, in `file`. */
export async function deskWith(t, text = matchFile(IN_PLAY), file = 'matches/m50.yaml') {
  const folder = groupFolderWith({ [file]: text });
  let now = KICKOFF + 10.5 * MINUTE;

  async function start() {
    const { url, stop } = await startDesk({ contentFolder: folder, port: 0, now: () => now });
    t.after(stop);
    return clientOf(url);
  }

  const read = () => readFileSync(path.join(folder, file), 'utf8');
  return {
    ...(await start()),
    folder,
    read,
    /** Another desk on the same folder, which knows nothing of this one: as after a restart. */
    another: start,
    now: () => now,
    pass: (minutes) => (now += minutes * MINUTE),
    editByHand: (from, to) => writeFiles(folder, { [file]: read().replace(from, to) }),
    async feed() {
      const { edition, faults } = await published(folder, now);
      const detail = edition.match('m50');
      return { ...detail, faults, score: `${detail.match.homeScore}–${detail.match.awayScore}` };
    },
  };
}
