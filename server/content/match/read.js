// One match file: what can be published of it, and the faults of what was left out.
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
const MOST_TYPOS = 50;

const faultOf = ({ line, path, cause }) => ({ line, field: nameOf(path) || undefined, ...cause });

// An outcome is reported only if the file is published.
const withOutcome = (typo) => ({ ...faultOf(typo), outcome: typo.outcome });

// A whole list that is unreadable, given twice or misnamed would take the score with it.
const takesAList = ({ path, stray }) =>
  (path.length === 1 && SCORE_LISTS.includes(path[0])) || /\b(type|scored)\W*:/i.test(stray?.source);

function neededIn(typed, typos) {
  if (typed.stage === 'GROUP') return [...REQUIRED, ...REQUIRED_IN_GROUP];
  // A typo that leaves a side without its team would take that team's goals with it.
  const sides = typed.events?.length > 0 && typos.length > 0 ? SIDES : [];
  return [...REQUIRED, ...sides.filter((side) => !typed[`${side}TeamId`]).map((side) => `${side}Slot`)];
}

function refusalsOf(typed, typos) {
  const missing = neededIn(typed, typos).filter((name) => typed[name] === undefined);
  if (missing.length === 0 && typos.length <= MOST_TYPOS) return typos.filter(takesAList).map(faultOf);

  const unexplained = missing.filter((name) => !typos.some(({ path }) => nameOf(path) === name));
  return [
    ...typos.slice(0, MOST_TYPOS).map(faultOf),
    ...unexplained.map((field) => ({ field, code: field === 'stage' ? 'cutShort' : 'missing' })),
  ];
}

function* misplacedFields(events = []) {
  for (const { type, assist, off, ban, entry } of events) {
    const fault = (name, code, values) => ({ field: `events #${entry + 1} ${name}`, code, values });
    if (assist && type !== 'GOAL') yield fault('assist', 'onlyForType', { type: 'GOAL' });
    if (off && type !== 'SUB') yield fault('off', 'onlyForType', { type: 'SUB' });
    if (ban !== undefined && !/YELLOW|RED/.test(type)) yield fault('ban', 'onlyForCard');
  }
}

/** Gives `{ record, faults }`. Throws a ContentError if the file cannot be used. */
export function readMatch(bytes, id, ending = '.yaml') {
  // A stray copy, such as “m12 (1).yaml”, would count twice in the tables.
  if (!/^m[1-9]\d{0,5}$/.test(id)) throw new ContentError({ part: 'name', code: 'notMatchNumber' });

  const typos = [];
  const report = (line, path, cause, more) => typos.push({ line, path, cause, ...more });
  const typed = readMatchFields(outlineOf(decode(bytes), ending), [], report);
  const refusals = refusalsOf(typed, typos);
  if (refusals.length > 0) throw new ContentError(...refusals);
  if (typed.id && typed.id !== id) throw new ContentError({ field: 'id', code: 'idDiffers', values: { id } });
  return {
    record: toRecord(typed, id),
    faults: [...typos.map(withOutcome), ...misplacedFields(typed.events)],
  };
}
