// Thousands of picks must fit in one storage key and in a backup, so each is kept as a short list.
import { isCount, isGoals, isId } from '../checks';
import { PoolError } from '../PoolError';
import { parseJson } from '../storedFormat';
import { cleanName, ID_LENGTH, MAX_PICKS, MAX_PLAYERS, NO_FAMILY } from './player';

const VERSION = 1;

const PLAYER_ID = new RegExp(`^[0-9a-zA-PR-Z]{${ID_LENGTH}}$`);

const isListOf = (list, most, test) => Array.isArray(list) && list.length <= most && list.every(test);
const isName = (text) => typeof text === 'string' && cleanName(text) === text;
const isLateness = (late) => isCount(late?.[0]) && isCount(late[1]) && typeof late[2] === 'boolean';

const isPick = (pick) =>
  Array.isArray(pick) &&
  [0, 1, 2].every((at) => isId(pick[at])) &&
  isGoals(pick[3]) &&
  isGoals(pick[4]) &&
  (pick.length === 5 || isLateness(pick[5]));

const isSender = (one) =>
  typeof one?.id === 'string' && PLAYER_ID.test(one.id) && isName(one.name) && isCount(one.serial);

const isPlayer = (one) =>
  isSender(one) && one.name !== '' && isName(one.alias) && isListOf(one.picks, MAX_PICKS, isPick);

const packPick = ({ matchId, homeTeamId, awayTeamId, home, away, late }) =>
  [matchId, homeTeamId, awayTeamId, home, away].concat(
    late ? [[late.sentAt, late.until, late.isAccepted]] : [],
  );

const unpackPick = ([matchId, homeTeamId, awayTeamId, home, away, late]) => ({
  matchId,
  homeTeamId,
  awayTeamId,
  home,
  away,
  ...(late && { late: { sentAt: late[0], until: late[1], isAccepted: late[2] } }),
});

const withEachPick = ({ me, players }, convert) => ({
  me: me && { id: me.id, name: me.name, serial: me.serial },
  players: players.map(({ id, name, alias, serial, picks }) => ({
    id,
    name,
    alias,
    serial,
    picks: picks.map(convert),
  })),
});

export const packFamily = (family) => withEachPick(family, packPick);

/** Null if `packed` is not what `packFamily` gives. */
export function unpackFamily(packed) {
  const isWhole =
    (packed?.me === null || isSender(packed?.me)) &&
    isListOf(packed.players, MAX_PLAYERS - 1, isPlayer) &&
    new Set(packed.players.map(({ id }) => id)).size === packed.players.length;
  return isWhole ? withEachPick(packed, unpackPick) : null;
}

export const encodeFamily = (family) => JSON.stringify({ version: VERSION, ...packFamily(family) });

/** The family in the stored text; null means that none was ever stored. */
export function decodeFamily(text) {
  if (text === null) return NO_FAMILY;
  const stored = parseJson(text);
  if (stored?.version > VERSION) throw new PoolError('familyNewer');
  const family = stored?.version === VERSION && unpackFamily(stored);
  if (!family) throw new PoolError('familyDamaged');
  return family;
}
