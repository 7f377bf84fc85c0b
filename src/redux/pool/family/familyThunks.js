import { guardedKey, hasTeams, PoolError } from '../../../pool';
import {
  cleanName,
  decodeFamily,
  encodeFamily,
  playerIdFrom,
  readPaste,
  reviewMessages,
  takeMessages,
  withoutPlayer,
} from '../../../pool/family';
import { SECOND } from '../../../time';
import { selectHasMatches } from '../../feed';
import { noticeRaised } from '../../notice';
import { familyStored, familyUnreadable } from '../familySlice';
import { storedPredictions } from '../predictionThunks';
import { explainingRefusal, readContext, storedRecord } from '../storedRecord';

export const storedFamily = storedRecord(
  guardedKey('family', { reasonPrefix: 'family', decode: decodeFamily, encode: encodeFamily }),
  { loaded: familyStored, unreadable: familyUnreadable },
);

/** The family with an id for the fan, made the first time that one is needed, and with these fields of theirs. */
const withMyFields = (family, fields) => ({
  ...family,
  me: { ...(family.me ?? { id: playerIdFrom(Math.random()), name: '', serial: 0, picks: [] }), ...fields },
});

export const withMe = (family) => withMyFields(family, {});

/** A failure shows as the family's `problem`. */
export const loadFamily = () => (dispatch) => dispatch(storedFamily.read()).catch(() => {});

export const startFamilyAfresh = storedFamily.startAfresh;

const changeFamily = (change) => explainingRefusal(storedFamily.update(change));

export const chooseName = (name) => changeFamily((family) => withMyFields(family, { name: cleanName(name) }));

export const renamePlayer = (id, alias) =>
  changeFamily((family) => ({
    ...family,
    players: family.players.map((player) =>
      player.id === id ? { ...player, alias: cleanName(alias) } : player,
    ),
  }));

export const removePlayer = (id) => changeFamily((family) => withoutPlayer(family, id));

/** Makes a message of all the fan's predictions and gives it to `send`, which resolves to whether it went out. */
export const sendPicks = (send) =>
  explainingRefusal(async (dispatch) => {
    const { predictions } = await dispatch(storedPredictions.read());
    const { now } = dispatch(readContext());
    const { me } = await dispatch(
      storedFamily.update((family) => {
        if (!family.me?.name) throw new PoolError('noName');
        // Following the time keeps it right after a restored backup, and never going back, after a wrong clock.
        return withMyFields(family, { serial: Math.max(family.me.serial + 1, Math.floor(now / SECOND)) });
      }),
    );
    const picks = predictions.filter(hasTeams);
    if (await send({ ...me, sentAt: now, picks }))
      await dispatch(storedFamily.update((family) => withMyFields(family, { picks })));
  });

/** Resolves to `{reports, faults}`, or to `{refusal}` with a PoolError's reason. Nothing is stored. */
export const previewPaste = (text) => async (dispatch, getState) => {
  try {
    const { messages, faults } = readPaste(text);
    if (!selectHasMatches(getState())) throw new PoolError('noFixtures');
    const family = await dispatch(storedFamily.read());
    return { faults, reports: reviewMessages(family, messages, dispatch(readContext())) };
  } catch (error) {
    if (!(error instanceof PoolError)) throw error;
    return { refusal: error.reason };
  }
};

export const addMessages = (messages) =>
  explainingRefusal(async (dispatch) => {
    await dispatch(storedFamily.update((family) => takeMessages(family, messages)));
    dispatch(noticeRaised('family.added'));
  });
