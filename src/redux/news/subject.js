import { isAnyOf } from '@reduxjs/toolkit';
import { paths } from '../../feed';
import { createBackfill } from '../createBackfill';
import { createQueue } from '../../createQueue';
import { answerReceived, pageDropped, selectAnswer, selectPage, streamHeard } from '../feed';
import { bodiesSlice } from './bodiesSlice';
import { bodyFolder } from './bodyFiles';
import { dropUnlistedBodies, findBodies, loadBody } from './bodyThunks';
import { selectLackingFiles } from './newsSelectors';

function createServices(context) {
  // Every phone fetches the bodies that it lacks in the list's order, so none shows what its fan reads.
  const lacking = () => selectLackingFiles(context.getState());
  return {
    bodies: {
      folder: bodyFolder(),
      inTurn: createQueue(context.ended),
      backfill: createBackfill({ lacking, load: loadBody }, context),
      finding: null,
    },
  };
}

/** A copy that was fetched by itself would come back as an older text once its article left the list. */
function removeCopiesOfListed({ dispatch, getState }) {
  const copies = selectAnswer(getState(), paths.articles).map(({ id }) => paths.article(id));
  copies.filter((path) => selectPage(getState(), path)).forEach((path) => dispatch(pageDropped(path)));
}

async function restock({ payload: { path, page } }, listening) {
  const { dispatch, extra } = listening;
  const isList = path === paths.articles;
  if (isList) removeCopiesOfListed(listening);
  await dispatch(findBodies());
  if (isList) await dispatch(dropUnlistedBodies());
  if (isList && page) extra.bodies.backfill.restart();
  else extra.bodies.backfill.update();
}

export const newsSubject = {
  slices: [bodiesSlice],
  createServices,
  listeners: [{ matcher: isAnyOf(answerReceived, streamHeard), effect: restock }],
  close: ({ bodies }) => bodies.inTurn(),
  erase: () => bodyFolder().erase(),
};
