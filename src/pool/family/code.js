// A message is { id, name, serial, sentAt, picks }. docs/pool.md gives the format of its code.
import { byId } from '../../../contract';
import { SECOND } from '../../time';
import { isId } from '../checks';
import { hasTeams } from '../pick';
import { MAX_GOALS } from '../prediction';
import { BASE, checksumOf, createReader, writeNumber, writeWord } from './digits';
import { cleanName, ID_LENGTH, MAX_PICKS } from './player';

export const START_MARK = 'Qx26';
export const END_MARK = '62xQ';

const VERSION = 1;
const CHECKSUM_LENGTH = 6;

// Two digits below SCORES are a score. From there on they name the match that the next score is for.
const GOAL_COUNTS = MAX_GOALS + 1;
const SCORES = GOAL_COUNTS ** 2;
const NAMED_MATCH = SCORES;

// One digit below these is a team that the code has already named.
const THREE_LETTER_TEAM = BASE - 2;
const OTHER_TEAM = BASE - 1;

const numberOf = (matchId) => Number(/^m([1-9]\d{0,2})$/.exec(matchId)?.[1] ?? 0);

function writePicks(picks) {
  const teams = [];
  function writeTeam(teamId) {
    const index = teams.indexOf(teamId);
    if (index >= 0 && index < THREE_LETTER_TEAM) return writeNumber(index, 1);
    teams.push(teamId);
    return /^[a-z]{3}$/.test(teamId)
      ? writeNumber(THREE_LETTER_TEAM, 1) + teamId
      : writeNumber(OTHER_TEAM, 1) + writeWord(teamId);
  }

  let text = '';
  let next = 1;
  const inOrder = picks.filter(hasTeams).sort((a, b) => byId({ id: a.matchId }, { id: b.matchId }));
  for (const { matchId, homeTeamId, awayTeamId, home, away } of inOrder) {
    const number = numberOf(matchId);
    if (number !== next) text += writeNumber(NAMED_MATCH + number, 2) + (number ? '' : writeWord(matchId));
    text += writeNumber(home * GOAL_COUNTS + away, 2) + writeTeam(homeTeamId) + writeTeam(awayTeamId);
    next = number + 1;
  }
  return text;
}

function readPicks(reader) {
  const teams = [];
  function readTeam() {
    const index = reader.number(1);
    if (index >= THREE_LETTER_TEAM) teams.push(index === OTHER_TEAM ? reader.word() : reader.take(3));
    return index >= THREE_LETTER_TEAM ? teams.at(-1) : teams[index];
  }

  const picks = [];
  let matchId = 'm1';
  while (!reader.isAtEnd()) {
    const value = reader.number(2);
    if (value >= SCORES) {
      matchId = value === NAMED_MATCH ? reader.word() : `m${value - NAMED_MATCH}`;
      continue;
    }
    const score = { home: Math.floor(value / GOAL_COUNTS), away: value % GOAL_COUNTS };
    const [homeTeamId, awayTeamId] = [readTeam(), readTeam()];
    if (picks.length === MAX_PICKS || ![matchId, homeTeamId, awayTeamId].every(isId))
      throw new RangeError('Too many picks, or an invalid id');
    picks.push({ matchId, homeTeamId, awayTeamId, ...score });
    matchId = `m${numberOf(matchId) + 1}`;
  }
  return picks;
}

export function writeCode({ id, name, serial, sentAt, picks }) {
  const body = id + writeNumber(serial, 6) + writeNumber(Math.floor(sentAt / SECOND), 6) + writePicks(picks);
  const checked = writeNumber(VERSION, 1) + writeWord(name) + writeNumber(body.length, 3) + body;
  return START_MARK + checked + checksumOf(checked) + END_MARK;
}

/**
 * Reads what stands between a code's marks. Gives `{message}`, or `{fault, name}` where the fault is 'cut',
 * 'altered' or 'newer', and the name is the sender's if that much can be read.
 */
export function readCode(text, hasEndMark) {
  const reader = createReader(text);
  let name = '';
  let fault = 'cut';
  try {
    const version = reader.number(1);
    const word = reader.word();
    // In a code that was cut, the name may run on into whatever follows.
    if (cleanName(word) === word) name = word;
    if (!hasEndMark) return { fault, name };

    const checked = text.slice(0, -CHECKSUM_LENGTH);
    const isIntact = checksumOf(checked) === text.slice(-CHECKSUM_LENGTH);
    if (isIntact && version > VERSION) return { fault: 'newer', name };
    const body = createReader(reader.take(reader.number(3)));
    reader.take(CHECKSUM_LENGTH);

    fault = 'altered';
    const isWellFormed = version === VERSION && name && reader.isAtEnd() && !text.includes('Q');
    if (!isIntact || !isWellFormed) return { fault, name };
    const [id, serial, sentAt] = [body.take(ID_LENGTH), body.number(6), body.number(6) * SECOND];
    return { message: { id, name, serial, sentAt, picks: readPicks(body) } };
  } catch {
    return { fault, name };
  }
}
