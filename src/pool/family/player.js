// The family pool is { me, players }.
//   me       null, or the fan's { id, name, serial }; the name is '' until they choose one
//   players  the others, each { id, name, alias, serial, picks }; `alias` is the fan's own name for them, or ''
// `serial` orders one player's messages. A pick that arrived after its kickoff has `late`: { sentAt, until, isAccepted }.
import { kickoffOf } from '../../time';
import { BASE, writeNumber } from './digits';

export const MAX_PLAYERS = 50;
export const MAX_NAME_LENGTH = 20;
// Room for every match to have had three pairings.
export const MAX_PICKS = 312;
export const ID_LENGTH = 7;

export const NO_FAMILY = { me: null, players: [] };

/** `chance` is from 0 to 1. */
export const playerIdFrom = (chance) => writeNumber(Math.floor(chance * BASE ** ID_LENGTH), ID_LENGTH);

// Controls, and the marks that hide text or turn it round. The joiner inside an emoji stays.
const UNSEEN = /[\0-\x1f\x7f-\x9f\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

/** A name as one short line of plain text, which may be empty. */
export const cleanName = (text) =>
  text
    .replace(/\s+/g, ' ')
    .replace(UNSEEN, '')
    .replace(/ +/g, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff]+$/, '')
    .trim();

const nameOf = (player) => player.alias || player.name;

/** Everyone's name by id. Those who share one are numbered in the order that they joined, the fan first. */
export function distinctNames({ me, players }) {
  const taken = new Set();
  const names = new Map();
  for (const player of me?.name ? [me, ...players] : players) {
    let name = nameOf(player);
    for (let copy = 2; taken.has(name.toLowerCase()); copy += 1) name = `${nameOf(player)} (${copy})`;
    taken.add(name.toLowerCase());
    names.set(player.id, name);
  }
  return names;
}

/** A late pick was in time after all if its match has since been given a later kickoff than its arrival. */
export const isLate = (pick, match) => Boolean(pick.late) && kickoffOf(match) <= pick.late.until;

export const isCounted = (pick, match) => !isLate(pick, match) || pick.late.isAccepted;
