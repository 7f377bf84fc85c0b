// Every change to the folder takes its turn, so that the slice always says what the folder holds.
import { FeedError, paths } from '../../feed';
import { refreshByHand } from '../feed';
import {
  bodiesDropped,
  bodiesFound,
  bodiesStalled,
  bodyArrived,
  bodyRead,
  bodyRefused,
  bodyUnreadable,
  selectBodies,
} from './bodiesSlice';
import { ownerOf } from './bodyFiles';
import { selectHeadlinesByFile } from './newsSelectors';

const removeFiles = (folder, files) =>
  Promise.allSettled(files.filter(Boolean).map((file) => folder.remove(file)));

/** Learns which bodies the phone has, from their names alone. */
export const findBodies =
  () =>
  (dispatch, getState, { bodies }) =>
    (bodies.finding ??= bodies.inTurn(async () => {
      const files = await bodies.folder.names().catch(() => []);
      // A kill may have left a corrected article with two files, of which the listed one is right.
      const listed = selectHeadlinesByFile(getState());
      dispatch(bodiesFound([...files, ...files.filter((file) => listed.has(file))]));
      const kept = selectBodies(getState());
      await removeFiles(
        bodies.folder,
        files.filter((file) => kept[ownerOf(file)].file !== file),
      );
    }));

/** Removes the bodies that `isUnwanted(owner)` picks. */
const dropBodies =
  (isUnwanted) =>
  (dispatch, getState, { bodies }) =>
    bodies.inTurn(async () => {
      const unwanted = Object.entries(selectBodies(getState())).filter(([owner]) => isUnwanted(owner));
      if (unwanted.length === 0) return;
      dispatch(bodiesDropped(unwanted.map(([owner]) => owner)));
      await removeFiles(
        bodies.folder,
        unwanted.map(([, { file }]) => file),
      );
    });

export const dropUnlistedBodies = () => (dispatch, getState) => {
  const listed = new Set([...selectHeadlinesByFile(getState()).keys()].map(ownerOf));
  return dispatch(dropBodies((owner) => !listed.has(owner)));
};

const keepBody =
  (file, markdown) =>
  (dispatch, getState, { bodies: { folder, inTurn } }) =>
    inTurn(async () => {
      if (!selectHeadlinesByFile(getState()).has(file)) return;
      const replaced = selectBodies(getState())[ownerOf(file)]?.file;
      const [{ status }] = await Promise.allSettled([folder.write(file, markdown)]);
      dispatch(bodyArrived({ file, markdown, isUnsaved: status === 'rejected' }));
      await removeFiles(folder, [replaced]);
    });

export const loadBody =
  (file, signal) =>
  async (dispatch, getState, { feed }) => {
    const { id, revision } = selectHeadlinesByFile(getState()).get(file);
    let answer;
    try {
      answer = await feed.getAnswer(paths.article(id), undefined, { priority: 2, signal });
    } catch (error) {
      if (error.kind === 'refused') {
        await dispatch(dropBodies((owner) => owner === ownerOf(file)));
        dispatch(bodyRefused(ownerOf(file)));
      } else if (!signal.aborted) dispatch(bodiesStalled());
      throw error;
    }
    // A shared cache may still give the text from before a correction.
    if ((answer.data.revision ?? revision) !== revision) throw new FeedError('unreachable');
    await dispatch(keepBody(file, answer.data.bodyMarkdown));
  };

/** Brings a body from its file into the store. One that cannot be read is fetched again. */
export const readBody =
  (file) =>
  async (dispatch, getState, { bodies }) => {
    try {
      dispatch(bodyRead({ file, markdown: await bodies.folder.readText(file) }));
    } catch {
      // A correction may have replaced the file meanwhile.
      if (selectBodies(getState())[ownerOf(file)]?.file !== file) return;
      dispatch(bodyUnreadable(ownerOf(file)));
      bodies.backfill.update();
    }
  };

export const retryBodies =
  () =>
  (dispatch, getState, { bodies }) =>
    dispatch(refreshByHand([paths.articles])).then(bodies.backfill.restart);
