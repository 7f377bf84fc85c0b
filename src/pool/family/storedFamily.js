// Thousands of picks must fit in one storage key and in a backup, so each is kept as a short list.
import { SECOND } from '../../time';
import { isCount, isGoals, isId } from '../checks';
import { PoolError } from '../PoolError';
import { isListOf, parseJson } from '../storedFormat';
import { cleanName, ID_LENGTH, MAX_PICKS, MAX_PLAYERS, NO_FAMILY } from './player';

const VERSION = 2;

const PLAYER_ID = new RegExp(`^[0-9a-zA-PR-Z]{${ID_LENGTH}}$`);

const isPlayerId = (id) => typeof id === 'string' && PLAYER_ID.test(id);
const isName = (text) => typeof text === 'string' && cleanName(text) === text;

const isPick = (pick) =>
  Array.isArray(pick) &&
  isId(pick[0]) &&
  isId(pick[1]) &&
  isId(pick[2]) &&
  isGoals(pick[3]) &&
  isGoals(pick[4]);

const isSender = (one) =>
  isPlayerId(one?.id) &&
  isName(one.name) &&
  isCount(one.serial) &&
  isListOf(one.picks, isPick) &&
  one.picks.length <= MAX_PICKS;

const isPlayer = (one) => isSender(one) && one.name !== '' && isName(one.alias) && isCount(one.sentAt);

const packPick = ({ matchId, homeTeamId, awayTeamId, home, away }) => [
  matchId,
  homeTeamId,
  awayTeamId,
  home,
  away,
];

const unpackPick = (pick) => ({
  matchId: pick[0],
  homeTeamId: pick[1],
  awayTeamId: pick[2],
  home: pick[3],
  away: pick[4],
});

const withEachPick = ({ me, players, removedIds }, convert) => ({
  me: me && { id: me.id, name: me.name, serial: me.serial, picks: me.picks.map(convert) },
  players: players.map(({ id, name, alias, serial, sentAt, isMigrated, picks }) => ({
    id,
    name,
    alias,
    serial,
    sentAt,
    ...(isMigrated && { isMigrated: true }),
    picks: picks.map(convert),
  })),
  removedIds,
});

export const packFamily = (family) => withEachPick(family, packPick);

// Version 1 marked late picks with a sixth item, which unpacking leaves behind, so they all count. It kept no time
// of sending, for which the serial stands in, and not what the fan had sent, so they are asked to send once more.
const fromVersion1 = ({ me, players }) => ({
  me: me && { ...me, picks: [] },
  players:
    Array.isArray(players) &&
    players.map((player) => ({ ...player, sentAt: player?.serial * SECOND, isMigrated: true })),
  removedIds: [],
});

/** Null if `packed` is not a family. A backup gives its family no version, and only the first has no `removedIds`. */
export function unpackFamily(packed, version = packed?.removedIds ? VERSION : 1) {
  if (!packed) return null;
  const { me, players, removedIds } = version === 1 ? fromVersion1(packed) : packed;
  const isWhole =
    (me === null || isSender(me)) &&
    isListOf(players, isPlayer) &&
    players.length < MAX_PLAYERS &&
    new Set(players.map(({ id }) => id)).size === players.length &&
    isListOf(removedIds, isPlayerId);
  return isWhole ? withEachPick({ me, players, removedIds }, unpackPick) : null;
}

export const encodeFamily = (family) => JSON.stringify({ version: VERSION, ...packFamily(family) });

/** The family in the stored text, which is null if none was ever stored. */
export function decodeFamily(text) {
  if (text === null) return NO_FAMILY;
  const stored = parseJson(text);
  if (stored?.version > VERSION) throw new PoolError('familyNewer');
  const family = stored?.version >= 1 && unpackFamily(stored, stored.version);
  if (!family) throw new PoolError('familyDamaged');
  return family;
}
