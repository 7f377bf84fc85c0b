// The content in service, and its faults: each kind's shelf, and what the files say about one another.
import { illustratorOf } from './articleBody.js';
import { layoutOf } from './folder.js';
import { KINDS } from './kinds.js';
import { NO_COPIES } from './lastGood.js';
import { reviewTournament } from './match/index.js';
import { REFERENCE_CHECKS } from './references.js';
import { createShelf } from './shelf.js';

export const describeFault = ({ file, field, cause }) => `${file}: ${field}: ${cause}`;

const byKind = (make) => Object.fromEntries(Object.keys(KINDS).map((kind) => [kind, make(kind)]));

/** Works a result out again only when an argument differs from the last call's. */
function remembered(compute) {
  let last;
  return (...args) => {
    if (!last || args.some((arg, place) => arg !== last.args[place]))
      last = { args, result: compute(...args) };
    return last.result;
  };
}

/**
 * `kinds` are the ones that `load` reads. `now()` is the time that matches are checked against, or undefined
 * for none. Nothing is written without a `lastGood`. An array in `content` stays the same one until it changes.
 */
export function createContentStore(
  folder,
  { kinds = Object.keys(KINDS), lastGood = NO_COPIES, now = Date.now, onChange = () => {} } = {},
) {
  const shelves = byKind((kind) => {
    const check = (record) => [...(REFERENCE_CHECKS[kind]?.(record, tournament()) ?? [])];
    return createShelf({ folder, kind, lastGood, check, onChange });
  });
  const faultIn = (kind, id, field, cause) => ({ file: shelves[kind].fileOf(id), field, cause, kind, id });

  // A reference to a file that exists but is broken is that file's fault, so `ids` has the broken ones too.
  const tournamentOf = remembered((teams, matches) => ({
    teams: teams.records,
    matches: matches.records,
    ids: { teams: teams.ids, matches: matches.ids },
  }));
  const tournament = () => tournamentOf(shelves.teams.view(), shelves.matches.view());

  const recheckAgainst = remembered(() =>
    Object.keys(REFERENCE_CHECKS).forEach((kind) => shelves[kind].recheck()),
  );

  const matchFaults = remembered((known, time) =>
    reviewTournament(known, { now: time, ids: known.ids }).faults.map(({ id, field, cause }) =>
      faultIn('matches', id, field, cause),
    ),
  );

  const illustratorFor = remembered(illustratorOf);
  const illustrated = remembered((articles, illustrate) => {
    const results = articles.map(illustrate);
    return {
      records: results.map(({ record }) => record),
      faults: results.flatMap(({ record, slips }) =>
        slips.map((slip) => faultIn('articles', record.id, ...slip)),
      ),
    };
  });

  const renditions = remembered((pictures) => pictures.flatMap(({ full, thumbnail }) => [full, thumbnail]));

  /** What is in service now. `layout` is the top of the folder, for its strays. */
  function snapshot({ strays }) {
    recheckAgainst(tournament());
    const views = byKind((kind) => shelves[kind].view());
    const articles = illustrated(views.articles.records, illustratorFor(views.pictures));
    return {
      content: {
        ...byKind((kind) => views[kind].records),
        articles: articles.records,
        pictures: renditions(views.pictures.records),
      },
      faults: [
        ...Object.values(views).flatMap(({ faults }) => faults),
        ...matchFaults(tournament(), now()),
        ...articles.faults,
        ...strays,
      ],
      fileCount: Object.values(views).reduce((sum, { fileCount }) => sum + fileCount, 0),
    };
  }

  async function readAll() {
    for (const kind of Object.keys(KINDS)) if (kinds.includes(kind)) await shelves[kind].refresh();
    return snapshot(layoutOf(folder));
  }

  let loading = Promise.resolve();

  return {
    folder,
    shelves,
    snapshot,
    /** Reads what has changed, and gives the snapshot. Calls take turns. */
    load: () => (loading = loading.then(readAll, readAll)),
    /** The file that is read for an id, even while it is broken. */
    fileOf: (kind, id) => shelves[kind].fileOf(id),
  };
}
