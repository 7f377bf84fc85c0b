// The family pool is { me, players, removedIds }.
//   me          null, or the fan's { id, name, serial, picks }: their last message. The name is '' until they choose one.
//   players     each other player's latest message, { id, name, serial, sentAt, picks }, with the fan's `alias` for
//               them or ''. `isMigrated` marks one whose picks release 1.1.0 gathered from several messages.
//   removedIds  the players whom the fan removed
// `serial` orders one player's messages.
import { byId } from '../../../contract';
import { BASE, writeNumber } from './digits';

export const MAX_PLAYERS = 50;
export const MAX_NAME_LENGTH = 20;
// Room for every match to have had three pairings.
export const MAX_PICKS = 312;
export const ID_LENGTH = 7;

export const NO_FAMILY = { me: null, players: [], removedIds: [] };

/** `fraction` is from 0 to 1. */
export const playerIdFrom = (fraction) => writeNumber(Math.floor(fraction * BASE ** ID_LENGTH), ID_LENGTH);

// Controls, and the marks that hide text or turn it round. The joiner inside an emoji stays.
const INVISIBLE = /[\0-\x1f\x7f-\x9f\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

/** A name as one short line of plain text, which may be empty. */
export const cleanName = (text) =>
  text
    .replace(/\s+/g, ' ')
    .replace(INVISIBLE, '')
    .replace(/ +/g, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff]+$/, '')
    .trim();

/**
 * The players' names by id, as `nameOf` gives them. Those who share one are numbered in the order of their ids,
 * which is the same on every phone.
 */
export function distinctNames(players, nameOf = (player) => player.alias || player.name) {
  const taken = new Set();
  const names = new Map();
  for (const player of players.filter(nameOf).sort(byId)) {
    let name = nameOf(player);
    for (let copy = 2; taken.has(name.toLowerCase()); copy += 1) name = `${nameOf(player)} (${copy})`;
    taken.add(name.toLowerCase());
    names.set(player.id, name);
  }
  return names;
}
