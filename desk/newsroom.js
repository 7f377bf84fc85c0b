// The content folder as the desk sees and changes it, through the feed's own store, reader and derivation.
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createContentStore } from '../server/content/store.js';
import { applyEntry } from './entries/apply.js';
import { replaceFile } from './files/replaceFile.js';
import { isUnderWay } from './page/states.js';
import { Refusal } from './refusal.js';
import { detailOf, summaryOf, teamView } from './view/board.js';
import { publishedAt } from './view/published.js';

const MOST_KEPT_ANSWERS = 2000;
// A text editor can leave a file empty, or away, for a moment while it saves.
const HAND_SAVE_MS = 200;

const withId = (records, id) => records.find((record) => record.id === id);

export function createNewsroom(folder, now) {
  const store = createContentStore(folder, { kinds: ['teams', 'matches'], now });
  const answers = new Map();

  async function load() {
    const { content, faults } = await store.load();
    return { content, faults, matches: publishedAt(now(), content) };
  }

  // A goal need not wait for the whole folder's faults to be worked out.
  async function recordsOf(kind) {
    await store.shelves[kind].refresh();
    return store.shelves[kind].view().records;
  }

  async function save(id, entry) {
    const content = { teams: await recordsOf('teams'), matches: await recordsOf('matches') };
    const file = store.fileOf('matches', id);
    if (!file) throw new Refusal('unreadable', `matches/ has no “${id}”`);
    const ending = path.extname(file).toLowerCase();
    const { changes } = await replaceFile(path.join(folder, file), (bytes) =>
      applyEntry(bytes, entry, { id, ending, content, now: now() }),
    );
    return { file, changes };
  }

  const savePatiently = (id, entry) =>
    save(id, entry).catch(async (error) => {
      if (error.reason !== 'unreadable' && error.detail !== 'ENOENT') throw error;
      await sleep(HAND_SAVE_MS);
      return save(id, entry);
    });

  return {
    async schedule() {
      const { content, matches } = await load();
      return { now: now(), teams: content.teams.map(teamView), matches: matches.map(summaryOf) };
    },

    /** The matches asked for, and every one that is under way. */
    async board(ids) {
      const { content, faults, matches } = await load();
      const shown = matches.filter((match) => ids.includes(match.id) || isUnderWay(match));
      return {
        now: now(),
        faults,
        matches: shown.map((match) => detailOf(match, withId(content.matches, match.id))),
      };
    },

    flagOf: async (teamId) => withId(await recordsOf('teams'), teamId)?.flag,

    /** A request that comes again gets its first answer, even if its entry has since been undone. */
    enter(id, entry) {
      const key = `${id} ${entry.request}`;
      if (!answers.has(key)) {
        answers.set(key, savePatiently(id, entry));
        answers.get(key).catch(() => answers.delete(key));
        if (answers.size > MOST_KEPT_ANSWERS) answers.delete(answers.keys().next().value);
      }
      return answers.get(key);
    },
  };
}
