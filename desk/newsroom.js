// The content folder as the desk sees and changes it, through the feed's own store, reader and derivation.
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isUnderWay } from '../contract/index.js';
import { KINDS } from '../server/content/kinds.js';
import { createContentStore } from '../server/content/store.js';
import { deriveTournament } from '../server/tournament/index.js';
import { applyEntry } from './entries/apply.js';
import { factsOf } from './entries/facts.js';
import { historyOf, signedEntryOf } from './entries/history.js';
import { openJournal } from './journal.js';
import { Refusal } from './refusal.js';
import { detailOf, summaryOf, teamView } from './view/board.js';

const TOURNAMENT_KINDS = ['teams', 'matches'];
// A text editor can leave a file empty, or away, for a moment while it saves.
const HAND_SAVE_MS = 200;
// After a restart an archive's pictures take minutes to check, so each request for the faults checks a few.
const PICTURE_CHECK_MS = 500;

const withId = (records, id) => records.find((record) => record.id === id);

const unknownMatch = (id) =>
  new Refusal('unreadable', { faults: [{ code: 'unknownMatch', values: { id } }] });

export function createNewsroom(folder, now, stateFolder) {
  const journal = openJournal({ contentFolder: folder, stateFolder, now });
  const store = createContentStore(folder, {
    kinds: Object.keys(KINDS).filter((kind) => kind !== 'pictures'),
    now,
  });
  // The matches have a store of their own, so that they never wait for articles to be read.
  const tournament = createContentStore(folder, { kinds: TOURNAMENT_KINDS, now });
  const histories = new WeakMap();
  let pictureCheck;

  function checkSomePictures() {
    let until;
    const mayRead = () => performance.now() < (until ??= performance.now() + PICTURE_CHECK_MS);
    pictureCheck ??= store.collections.pictures
      .refresh({ mayRead })
      .finally(() => (pictureCheck = undefined));
    return pictureCheck;
  }

  /** The journal has a deleted match's entries, but not its teams or its ground, so it needs a copy to go into. */
  const deletedMatchFaults = () =>
    journal
      .histories('matches')
      .map((records) => records.at(-1))
      .filter(({ id }) => !tournament.fileOf('matches', id))
      .map(({ kind, id, file }) => ({ kind, id, file, part: 'file', code: 'matchDeleted' }));

  async function load() {
    const { content, faults } = await tournament.load();
    return { content, faults, matches: deriveTournament(content, { now: now() }).matches };
  }

  // A goal need not wait for the whole folder's faults to be worked out.
  async function recordsOf(kind) {
    await tournament.collections[kind].refresh();
    return tournament.collections[kind].view().records;
  }

  /** Every page asks for every match's losses, so each is worked out once for a version of its file. */
  function historyFor(file) {
    const records = journal.recordsOf('matches', file.id);
    if (histories.get(file)?.records.length !== records.length)
      histories.set(file, historyOf(records, factsOf(file)));
    return histories.get(file);
  }

  async function save(id, { request, ...entry }, editor) {
    const content = { teams: await recordsOf('teams'), matches: await recordsOf('matches') };
    const file = tournament.fileOf('matches', id);
    if (!file) throw unknownMatch(id);
    return journal.save({ request, editor, kind: 'matches', id, file, entry }, (original) => {
      if (!original) throw unknownMatch(id);
      const ending = path.extname(file).toLowerCase();
      const records = journal.recordsOf('matches', id);
      const source = { id, ending, content, records, editor, now: now() };
      const { bytes, changes, about } = applyEntry(original, { request, ...entry }, source);
      return { bytes, changes, answer: { request, isChanged: changes.length > 0, about } };
    });
  }

  return {
    folder,
    now,
    journal,
    store,

    async schedule() {
      const { content, matches } = await load();
      return { now: now(), teams: content.teams.map(teamView), matches: matches.map(summaryOf) };
    },

    /** The matches asked for, and every one that is under way or has lost an entry. */
    async board(ids) {
      // An entry saved while the files are read would be in the journal and not in them, as if it were lost.
      let loaded, version;
      do {
        version = journal.refresh();
        loaded = await load();
      } while (journal.refresh() !== version);

      const { content, faults, matches } = loaded;
      const details = matches.flatMap((match) => {
        const file = withId(content.matches, match.id);
        const history = historyFor(file);
        const isShown = ids.includes(match.id) || isUnderWay(match) || history.losses.length > 0;
        return isShown ? [detailOf(match, file, history)] : [];
      });
      return { now: now(), faults: [...faults, ...deletedMatchFaults()], matches: details };
    },

    /** The faults that the board leaves out: those of articles, pictures, absences and the like. */
    async otherFaults() {
      await checkSomePictures();
      const { faults } = await store.load();
      return faults.filter(({ kind }) => kind && !TOURNAMENT_KINDS.includes(kind));
    },

    /** What has been entered in a match, newest first. */
    entriesOf(id) {
      journal.refresh();
      const records = journal.recordsOf('matches', id).filter(({ changes }) => changes.length > 0);
      return records.map(signedEntryOf).reverse();
    },

    flagOf: async (teamId) => withId(await recordsOf('teams'), teamId)?.flag,

    /** A request that comes again gets its first answer, even if its entry has since been undone. */
    enter: (id, entry, editor) =>
      save(id, entry, editor).catch(async (error) => {
        if (error.reason !== 'unreadable') throw error;
        await sleep(HAND_SAVE_MS);
        return save(id, entry, editor);
      }),
  };
}
