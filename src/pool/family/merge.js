// How others' picks join the family pool. `world` is what this phone knows as they arrive:
// `{now, matchOf(id), hasStarted(id), isTeam(id)}`.
import { kickoffOf } from '../../time';
import { byPickKey, isSamePick, pickKey } from '../pairing';
import { isCounted, MAX_PICKS, MAX_PLAYERS } from './player';

const isKnown = (pick, { matchOf, isTeam }) =>
  Boolean(matchOf(pick.matchId)) && isTeam(pick.homeTeamId) && isTeam(pick.awayTeamId);

const hasRoom = (players) => players.length < MAX_PLAYERS - 1;

const withPlayer = (players, player) =>
  players.some(({ id }) => id === player.id)
    ? players.map((other) => (other.id === player.id ? player : other))
    : [...players, player];

/** Of two late messages, the one to offer is the last sent before kickoff, or else the first sent after it. */
function isBetterLate(sentAt, heldSentAt, kickoff) {
  if (sentAt < kickoff) return heldSentAt >= kickoff || sentAt > heldSentAt;
  return sentAt < heldSentAt;
}

function withMessage(player, message, world) {
  const isLatest = message.serial >= player.serial;
  // The latest message is the whole truth about matches still to come, deleted picks included.
  const picks = byPickKey(player.picks.filter(({ matchId }) => !isLatest || world.hasStarted(matchId)));
  for (const pick of message.picks.filter((one) => isKnown(one, world))) {
    const held = picks.get(pickKey(pick));
    const match = world.matchOf(pick.matchId);
    const kickoff = kickoffOf(match);
    if (!held && picks.size >= MAX_PICKS) continue;
    if (!world.hasStarted(pick.matchId)) {
      if (isLatest) picks.set(pickKey(pick), pick);
    } else if (
      !held ||
      (!isCounted(held, match) && isBetterLate(message.sentAt, held.late.sentAt, kickoff))
    ) {
      const late = { sentAt: message.sentAt, until: Math.max(world.now, kickoff), isAccepted: false };
      picks.set(pickKey(pick), { ...pick, late });
    }
  }
  const latest = isLatest ? message : player;
  const inOrder = [...picks.keys()].sort().map((key) => picks.get(key));
  return { ...player, name: latest.name, serial: latest.serial, picks: inOrder };
}

export const CHANGES = ['added', 'changed', 'removed', 'late', 'kept', 'unknown'];

function changesBetween(before, after, message, world) {
  const [held, holding] = [byPickKey(before?.picks ?? []), byPickKey(after.picks)];
  const counts = Object.fromEntries(CHANGES.map((change) => [change, 0]));
  for (const [key, pick] of holding) {
    const old = held.get(key);
    if (old && isSamePick(old, pick) && Boolean(old.late) === Boolean(pick.late)) continue;
    counts[pick.late ? 'late' : old ? 'changed' : 'added'] += 1;
  }
  counts.removed = [...held.keys()].filter((key) => !holding.has(key)).length;
  for (const pick of message.picks) {
    const standing = holding.get(pickKey(pick));
    if (!isKnown(pick, world)) counts.unknown += 1;
    else if (standing && world.hasStarted(pick.matchId) && !isSamePick(pick, standing)) counts.kept += 1;
  }
  return counts;
}

/**
 * The family with these messages taken in, and a report on each sender: `{id, name, standing, counts}`.
 * `standing` is 'new', 'known', 'older' (than what the phone has), 'own' or 'full'.
 */
export function takeMessages(family, messages, world) {
  const bySender = new Map(messages.map(({ id }) => [id, []]));
  for (const message of [...messages].sort((a, b) => a.serial - b.serial))
    bySender.get(message.id).push(message);

  let { players } = family;
  const reports = [...bySender].map(([id, sent]) => {
    const latest = sent.at(-1);
    const before = players.find((player) => player.id === id);
    if (id === family.me?.id) return { id, name: latest.name, standing: 'own' };
    if (!before && !hasRoom(players)) return { id, name: latest.name, standing: 'full' };

    const newcomer = { id, name: latest.name, alias: '', serial: 0, picks: [] };
    const after = sent.reduce((player, message) => withMessage(player, message, world), before ?? newcomer);
    players = withPlayer(players, after);
    const standing = before ? (latest.serial < before.serial ? 'older' : 'known') : 'new';
    return { id, name: after.name, standing, counts: changesBetween(before, after, latest, world) };
  });
  return { family: { ...family, players }, reports };
}

function restoredPlayer(here, saved, world) {
  const latest = saved.serial > here.serial ? saved : here;
  const hasStarted = ({ matchId }) => world.hasStarted(matchId);
  const counts = (pick) => hasStarted(pick) && isCounted(pick, world.matchOf(pick.matchId));
  // Of those with one key, the last stands.
  const picks = byPickKey([
    ...latest.picks.filter((pick) => !hasStarted(pick)),
    ...[...saved.picks, ...here.picks].filter(hasStarted),
    ...[...saved.picks, ...here.picks].filter(counts),
  ]);
  return { ...latest, alias: here.alias || saved.alias, picks: [...picks.values()].slice(0, MAX_PICKS) };
}

/** The family with that of the fan's own backup taken in. A pick that counted on either phone counts. */
export function restoreFamily(family, saved, world) {
  // The relatives know the fan by the id under which they have been sending.
  const known = saved.me && (saved.me.name || !family.me?.name) ? saved.me : family.me;
  const me = known && {
    id: known.id,
    name: family.me?.name || known.name,
    serial: Math.max(known.serial, family.me?.serial ?? 0),
  };
  let players = family.players.filter(({ id }) => id !== me?.id);
  let leftOut = 0;
  for (const player of saved.players.filter(({ id }) => id !== me?.id)) {
    const here = players.find(({ id }) => id === player.id);
    if (here || hasRoom(players))
      players = withPlayer(players, here ? restoredPlayer(here, player, world) : player);
    else leftOut += 1;
  }
  return { family: { me, players }, leftOut };
}
