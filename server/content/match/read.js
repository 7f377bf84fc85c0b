// One match file: what can be published of it, and the slips that were left out.
import { SIDES } from '../../../contract/index.js';
import { ContentError, decode } from '../text.js';
import { outlineOf } from './outline.js';
import { nameOf } from './readers.js';
import { toRecord } from './record.js';
import { readMatchFields } from './shape.js';

export const MATCH_ENDINGS = ['.yaml', '.yml', '.json'];

const REQUIRED = ['status', 'stadium', 'city', 'kickoffUtc', 'stage'];
const REQUIRED_IN_GROUP = ['group', 'homeTeamId', 'awayTeamId'];
const SCORE_LISTS = ['events', 'shootout'];
const MOST_SLIPS = 50;

const faultOf = ({ line, path, cause }) => [`line ${line}`, [nameOf(path), cause].filter(Boolean).join(': ')];

// What becomes of a line is said only if its file is published.
const withOutcome = (slip) =>
  faultOf(slip.outcome ? { ...slip, cause: `${slip.cause}. ${slip.outcome}` } : slip);

// A whole list that is unreadable, given twice or misnamed would take the score with it.
const takesAList = ({ path, stray }) =>
  (path.length === 1 && SCORE_LISTS.includes(path[0])) || /\b(type|scored)\W*:/i.test(stray?.source);

function neededIn(typed, slips) {
  if (typed.stage === 'GROUP') return [...REQUIRED, ...REQUIRED_IN_GROUP];
  // A slip that leaves a side without its team would take that team's goals with it.
  const sides = typed.events?.length > 0 && slips.length > 0 ? SIDES : [];
  return [...REQUIRED, ...sides.filter((side) => !typed[`${side}TeamId`]).map((side) => `${side}Slot`)];
}

function refusalsOf(typed, slips) {
  const missing = neededIn(typed, slips).filter((name) => typed[name] === undefined);
  if (missing.length === 0 && slips.length <= MOST_SLIPS) return slips.filter(takesAList).map(faultOf);

  const unexplained = missing.filter((name) => !slips.some(({ path }) => nameOf(path) === name));
  return [
    ...slips.slice(0, MOST_SLIPS).map(faultOf),
    ...unexplained.map((name) => [
      name,
      name === 'stage' ? 'is missing; is the file cut short?' : 'is missing',
    ]),
  ];
}

function* misplacedPlayers(events = []) {
  for (const { type, assist, off, ban, entry } of events) {
    if (assist && type !== 'GOAL') yield [`events #${entry + 1} assist`, 'belongs to a GOAL only'];
    if (off && type !== 'SUB') yield [`events #${entry + 1} off`, 'belongs to a SUB only'];
    if (ban !== undefined && !['YELLOW', 'SECOND_YELLOW', 'RED'].includes(type))
      yield [`events #${entry + 1} ban`, 'belongs to a card only'];
  }
}

/** Gives `{ record, slips }`, with `[field, cause]` slips. Throws a ContentError if the file cannot be used. */
export function readMatch(bytes, id, ending = '.yaml') {
  // A stray copy, such as “m12 (1).yaml”, would count twice in the tables.
  if (!/^m[1-9]\d{0,5}$/.test(id))
    throw ContentError.of('name of file', 'must be the match’s number, such as m12.yaml');

  const slips = [];
  const report = (line, path, cause, more) => slips.push({ line, path, cause, ...more });
  const typed = readMatchFields(outlineOf(decode(bytes), ending), [], report);
  const refusals = refusalsOf(typed, slips);
  if (refusals.length > 0) throw new ContentError(refusals);
  if (typed.id && typed.id !== id) throw ContentError.of('id', `differs from the file’s name, ${id}`);
  return {
    record: toRecord(typed, id),
    slips: [...slips.map(withOutcome), ...misplacedPlayers(typed.events)],
  };
}
