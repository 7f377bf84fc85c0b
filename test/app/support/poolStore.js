// What the pool's tests need when they drive the store and no screen.
import { writeCode } from '../../../src/pool/family';
import { selectNotice } from '../../../src/redux/notice';
import { exportPredictions, importAsOwn, previewImport } from '../../../src/redux/pool/backup';
import { addMessages, previewPaste, sendPicks } from '../../../src/redux/pool/family';
import { selectWording } from '../../../src/redux/settings';
import { files } from './native/files';
import { network } from './native/network';
import { storage } from './native/storage';
import { withoutStream } from './standIn';
import { openPhone } from './store';

/** Each stored prediction as "m53 cze 0-2 mex 3", where the last figure is its points. */
export const storedPredictions = () =>
  JSON.parse(storage.items.get('predictions') ?? '{"predictions":[]}')
    .predictions.map(
      (one) => `${one.matchId} ${one.homeTeamId} ${one.home}-${one.away} ${one.awayTeamId} ${one.points}`,
    )
    .sort();

/** Makes the feed one that has only the specification's routes, and never gives its time. */
export function withoutFeedTime() {
  withoutStream();
  network.meddle = (path, answer) => ({ ...answer, headers: { ...answer.headers, 'feed-time': undefined } });
}

/** A scheduled match between the teams `a` and `b`, for `serveMatches`. */
export const matchAt = (id, kickoff) => ({
  id,
  stage: 'GROUP',
  homeTeamId: 'a',
  awayTeamId: 'b',
  stadium: '',
  city: '',
  status: 'SCHEDULED',
  kickoffUtc: new Date(kickoff).toISOString(),
});

/** Makes the feed one that answers with these matches, by id, as they then are. */
export function serveMatches(matches, now) {
  network.transport = async () => ({
    status: 200,
    headers: { 'feed-time': new Date(now()).toISOString() },
    body: JSON.stringify(Object.values(matches)),
  });
}

const openPhones = new Set();
afterEach(async () => {
  for (const phone of openPhones) await phone.close();
});

/** The store on what is now in storage, with the pool's exchanges as the screens make them. */
export async function openPoolPhone() {
  const opened = await openPhone();
  const { dispatch, getState } = opened;
  const phone = {
    ...opened,
    close() {
      openPhones.delete(phone);
      return opened.close();
    },
    /** The snackbar's text, if there is one. */
    notice() {
      const notice = selectNotice(getState());
      return notice && selectWording(getState()).t(notice.key, notice.values);
    },
    /** Resolves to the message's code. */
    async send() {
      let code;
      await dispatch(sendPicks(async (message) => (code = writeCode(message))));
      return code;
    },
    /** Takes the senders that the preview has ticked, and resolves to its reports. */
    async paste(text) {
      const { reports = [] } = await dispatch(previewPaste(text));
      await dispatch(addMessages(reports.filter((one) => one.isSuggested).map(({ message }) => message)));
      return reports;
    },
    exportBackup: async () => (await dispatch(exportPredictions())) && files.shared.at(-1).text,
    previewBackup(contents) {
      files.toPick = contents;
      return dispatch(previewImport());
    },
    importBackup: async (contents) => dispatch(importAsOwn((await phone.previewBackup(contents)).backup)),
  };
  openPhones.add(phone);
  return phone;
}

/** The same, once it has the feed's matches. */
export async function onlinePhone() {
  const phone = await openPoolPhone();
  await phone.poll();
  return phone;
}

/** Closes `phone`, and opens one with nothing stored. */
export async function newPhoneAfter(phone) {
  await phone.close();
  storage.items.clear();
  return onlinePhone();
}
