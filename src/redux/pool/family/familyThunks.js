import { pickKey, PoolError } from '../../../pool';
import {
  cleanName,
  encodeFamily,
  playerIdFrom,
  readPaste,
  takeMessages,
  writeCode,
} from '../../../pool/family';
import { SECOND } from '../../../time';
import { selectHasMatches } from '../../feed';
import { noticeRaised } from '../../notice';
import { commit, explainingRefusal } from '../commit';
import { commitFamily, familyKey } from './commitFamily';

/** The family with an id for the fan, made the first time that one is needed. */
export const withMe = (family) =>
  family.me ? family : { ...family, me: { id: playerIdFrom(Math.random()), name: '', serial: 0 } };

/** Reads the stored family. A failure shows as its `problem`. */
export const loadFamily = () => (dispatch) => dispatch(commitFamily(() => ({}))).catch(() => {});

const changeFamily = (change) =>
  explainingRefusal(async (dispatch) => {
    await dispatch(commitFamily((family) => ({ family: change(family) })));
    return true;
  });

const changePlayer = (id, change) =>
  changeFamily((family) => ({
    ...family,
    players: family.players.map((player) => (player.id === id ? { ...player, ...change(player) } : player)),
  }));

export const chooseName = (name) =>
  changeFamily((family) => ({ ...family, me: { ...withMe(family).me, name: cleanName(name) } }));

export const renamePlayer = (id, alias) => changePlayer(id, () => ({ alias: cleanName(alias) }));

export const removePlayer = (id) =>
  changeFamily((family) => ({ ...family, players: family.players.filter((player) => player.id !== id) }));

/** Lets late picks count, or stops them counting. `keys` are their `pickKey`s. */
export const acceptLate = (id, keys, isAccepted) =>
  changePlayer(id, ({ picks }) => ({
    picks: picks.map((pick) =>
      pick.late && keys.includes(pickKey(pick)) ? { ...pick, late: { ...pick.late, isAccepted } } : pick,
    ),
  }));

/** Resolves to the code of all the fan's predictions, or to false. */
export const issueCode = () =>
  explainingRefusal(async (dispatch) => {
    const picks = await dispatch(commit((entries) => [...entries.values()]));
    const { code } = await dispatch(
      commitFamily((family, { now }) => {
        if (!family.me?.name) throw new PoolError('noName');
        // It follows the time, to outlast a restored backup, and never goes back, to outlast a wrong clock.
        const me = { ...family.me, serial: Math.max(family.me.serial + 1, Math.floor(now / SECOND)) };
        return { family: { ...family, me }, code: writeCode({ ...me, sentAt: now, picks }) };
      }),
    );
    return code;
  });

/** Resolves to `{reports, next, hasChanges}`: what these messages would change, and the family after it. Nothing is stored. */
export const previewMessages = (messages) => async (dispatch, getState) => {
  if (!selectHasMatches(getState())) throw new PoolError('noFixtures');
  return dispatch(
    commitFamily((family, world) => {
      const { family: next, reports } = takeMessages(family, messages, world);
      return { reports, next, hasChanges: encodeFamily(next) !== encodeFamily(family) };
    }),
  );
};

/** Resolves to `{messages, faults, reports, next, hasChanges}`, or to `{refusal}` with a PoolError's reason. */
export const previewPaste = (text) => async (dispatch) => {
  try {
    const paste = readPaste(text);
    return { ...paste, ...(await dispatch(previewMessages(paste.messages))) };
  } catch (error) {
    if (!(error instanceof PoolError)) throw error;
    return { refusal: error.reason };
  }
};

/** Merges afresh, since a match may have kicked off while the fan read the preview. */
export const addMessages = (messages) =>
  explainingRefusal(async (dispatch) => {
    const { reports } = await dispatch(
      commitFamily((family, world) => takeMessages(family, messages, world)),
    );
    const count = reports.reduce((sum, { counts }) => sum + (counts?.late ?? 0), 0);
    dispatch(
      count > 0 ? noticeRaised('family.addedLate', { values: { count } }) : noticeRaised('family.added'),
    );
    return true;
  });

export const startFamilyAfresh = () =>
  explainingRefusal(async (dispatch, getState, { predictionWrites }) => {
    await predictionWrites(familyKey.setAsideDamaged);
    await dispatch(loadFamily());
    dispatch(noticeRaised('pool.startedAfresh'));
  });
