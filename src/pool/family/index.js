export { writeCode } from './code';
export { differencesBetween, restoreFamily, reviewMessages, takeMessages, withoutPlayer } from './merge';
export { MAX_PASTE_BYTES, readPaste } from './paste';
export { cleanName, distinctNames, MAX_NAME_LENGTH, MAX_PLAYERS, NO_FAMILY, playerIdFrom } from './player';
export { rank, scoreOf } from './ranking';
export { decodeFamily, encodeFamily, packFamily, unpackFamily } from './storedFamily';
