// Keeps a store up with its folder. Each kind is refreshed apart from the others, so a goal waits for none.
import { setTimeout as sleep } from 'node:timers/promises';
import { createFileEvents } from './fileEvents.js';
import { layoutOf } from './folder.js';
import { KINDS } from './kinds.js';
import { missingFolderFault, createRemovals } from './removals.js';

// A file is read only once it has stood still this long.
const SETTLE_MS = 50;
const REMOVAL_RETRY_MS = 150;
// Polls find what raises no event: a swapped link, a network share, a folder that is back, overdue matches.
const POLL_MS = 1000;
// Listing an archive and checking every match cost more, so few polls do that.
const POLLS_PER_THOROUGH = 10;
const PROGRESS_MS = 1000;
const FIRST_PICTURES_MS = 5000;

const ALL_KINDS = Object.keys(KINDS);

/** Gives a function that runs `job`, one run at a time, and once more if it is called during one. */
function oneAtATime(job) {
  let running, isStale;
  async function run() {
    do {
      isStale = false;
      await job();
    } while (isStale);
    running = undefined;
  }
  return () => {
    isStale = true;
    return (running ??= run());
  };
}

/** Loads the store now and after each change on disk. Resolves to a function that stops it. */
export async function followContent(store, { onLoad, onError, pollMs = POLL_MS }) {
  const { folder, collections } = store;
  let isStopped = false;
  const removals = createRemovals(() => Boolean(missingFolderFault(store, layoutOf(folder))));
  let layout = layoutOf(folder);
  let published = { views: [], at: 0 };

  function publish() {
    const views = () => ALL_KINDS.map((kind) => collections[kind].view());
    const missingFolder = missingFolderFault(store, layout);
    const strays = missingFolder ? [missingFolder, ...layout.strays] : layout.strays;
    const top = JSON.stringify(strays);
    const isSame = top === published.top && views().every((view, place) => view === published.views[place]);
    if (isStopped || isSame) return;
    onLoad(store.snapshot({ strays }));
    published = { top, views: views(), at: performance.now() };
  }

  async function refresh(kind, hooks) {
    if (isStopped) return;
    await collections[kind].refresh({
      mayRead: () => !isStopped,
      mayRemove: (count) => removals.allows(kind, count),
      ...hooks,
    });
    publish();
    if (removals.isWaiting(kind)) setTimeout(refreshers[kind], REMOVAL_RETRY_MS).unref();
  }

  const settle = () => sleep(SETTLE_MS);
  // A hundred pictures take a while, and each can be shown once it is made.
  const showProgress = () => performance.now() - published.at > PROGRESS_MS && publish();
  const refreshers = Object.fromEntries(
    ALL_KINDS.map((kind) => [
      kind,
      oneAtATime(() =>
        refresh(kind, { settle, onRead: KINDS[kind].isRendered ? showProgress : undefined }).catch(onError),
      ),
    ]),
  );

  const fileEvents = createFileEvents(folder, (kind) => (kind ? refreshers[kind]() : refreshAll()));
  const refreshTop = oneAtATime(async () => {
    // Wait, so that a text editor's short-lived file is not reported.
    await settle();
    if (isStopped) return;
    layout = layoutOf(folder);
    fileEvents.follow(layout);
    try {
      publish();
    } catch (error) {
      onError(error);
    }
  });
  const refreshAll = () => [refreshTop, ...Object.values(refreshers)].forEach((refreshOne) => refreshOne());

  let polls = 0;
  function poll() {
    polls += 1;
    const isThorough = polls % POLLS_PER_THOROUGH === 0;
    if (isThorough) published.views = [];
    refreshTop();
    for (const kind of ALL_KINDS) {
      if (isThorough || !KINDS[kind].isArchive) refreshers[kind]();
    }
  }

  for (const kind of ALL_KINDS) if (!KINDS[kind].isRendered) await collections[kind].refresh();
  // Pictures that were made before are served at once. Only a first start waits for some to be made.
  await collections.pictures.refresh({ mayRead: () => false });
  if (collections.pictures.view().records.length === 0) {
    await Promise.race([refreshers.pictures(), sleep(FIRST_PICTURES_MS, undefined, { ref: false })]);
  }
  publish();
  fileEvents.follow(layout);
  const poller = setInterval(poll, pollMs);

  return () => {
    isStopped = true;
    clearInterval(poller);
    fileEvents.close();
  };
}
