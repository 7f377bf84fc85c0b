// The content in service, and its faults: each kind's records, and what the files say about one another.
import { pictureResolver } from './articleBody.js';
import { createCollection } from './collection.js';
import { layoutOf } from './folder.js';
import { KINDS } from './kinds.js';
import { NO_COPIES } from './lastGood.js';
import { reviewTournament } from './match/index.js';
import { referenceFaults } from './references.js';

const byKind = (make) => Object.fromEntries(Object.keys(KINDS).map((kind) => [kind, make(kind)]));

/** Computes again only when an argument differs from the last call's. */
function memoizeLast(compute) {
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
  const referenceFaultsOf = (kind, record) => referenceFaults(kind, record, tournament());
  const collections = byKind((kind) => {
    const check = (record) => referenceFaultsOf(kind, record);
    return createCollection({ folder, kind, lastGood, check, onChange });
  });
  const faultIn = (kind, id, fault) => ({ file: collections[kind].fileOf(id), kind, id, ...fault });

  // A reference to a file that exists but is broken is that file's fault, so `ids` has the broken ones too.
  const tournamentOf = memoizeLast((teams, matches) => ({
    teams: teams.records,
    matches: matches.records,
    ids: { teams: teams.ids, matches: matches.ids },
  }));
  const tournament = () => tournamentOf(collections.teams.view(), collections.matches.view());

  // Each runs again when its argument has changed.
  const recheckMatches = memoizeLast(() => collections.matches.recheck());
  const recheckEditorial = memoizeLast(() => {
    collections.availability.recheck();
    collections.transfers.recheck();
  });

  const tournamentFaults = memoizeLast((known, time) =>
    reviewTournament(known, { now: time, ids: known.ids }).faults.map((fault) =>
      faultIn(fault.kind, fault.id, fault),
    ),
  );

  const resolverFor = memoizeLast(pictureResolver);
  const withPictures = memoizeLast((articles, resolve) => {
    const results = articles.map(resolve);
    return {
      records: results.map(({ record }) => record),
      faults: results.flatMap(({ record, faults }) =>
        faults.map((fault) => faultIn('articles', record.id, fault)),
      ),
    };
  });

  const renditions = memoizeLast((pictures) => pictures.flatMap(({ full, thumbnail }) => [full, thumbnail]));

  /** What is in service now. `layout` is the top of the folder, for its strays. */
  function snapshot({ strays }) {
    recheckMatches(collections.teams.view());
    recheckEditorial(tournament());
    const views = byKind((kind) => collections[kind].view());
    const articles = withPictures(views.articles.records, resolverFor(views.pictures));
    return {
      content: {
        ...byKind((kind) => views[kind].records),
        articles: articles.records,
        pictures: renditions(views.pictures.records),
      },
      faults: [
        ...Object.values(views).flatMap(({ faults }) => faults),
        ...tournamentFaults(tournament(), now()),
        ...articles.faults,
        ...strays,
      ],
      fileCount: Object.values(views).reduce((sum, { fileCount }) => sum + fileCount, 0),
    };
  }

  async function readAll() {
    for (const kind of Object.keys(KINDS)) if (kinds.includes(kind)) await collections[kind].refresh();
    return snapshot(layoutOf(folder));
  }

  let loading = Promise.resolve();

  return {
    folder,
    collections,
    snapshot,
    /** The faults that would hold a record back, given the teams and matches last read. */
    referenceFaultsOf,
    /** Reads what has changed, and gives the snapshot. Calls run one at a time. */
    load: () => (loading = loading.then(readAll, readAll)),
    /** The file that is read for an id, even while it is broken. */
    fileOf: (kind, id) => collections[kind].fileOf(id),
  };
}
