// A match's file as separate facts, such as `note`, `periods/FIRST_HALF/end` or `events/m50-k3x9`.
// The journal records which facts an entry changed. An undo and a restore write them back.
import { minuteText, SIDES } from '../../contract/index.js';
import { isoOf } from '../../server/tournament/index.js';
import { isSame } from '../files/draft.js';
import { isCollection } from '../files/render.js';
import { itemsOf, lineupOf, LISTS } from '../view/fields.js';

export const SCORE_FIELDS = ['homeScore', 'awayScore', 'homePens', 'awayPens'];
export const TEAM_FIELDS = SIDES.map((side) => `${side}TeamId`);

const PLAIN_FIELDS = ['status', 'kickoffUtc', 'note', 'period', 'afterExtraTime', 'awarded', ...SCORE_FIELDS];

export const itemKey = (list, id) => `${list}/${id}`;

/** The `list` and `id` of an event's or a kick's key, and undefined for any other. */
export function itemIn(key) {
  const list = LISTS.find((name) => key.startsWith(`${name}/`));
  return list && { list, id: key.slice(list.length + 1) };
}

export const isOfClock = ({ key }) => /^(status|kickoffUtc|periods|suspensions|awarded)/.test(key);

/** An item's fact without the fields that the desk adds to what an editor enters. */
export const asEntered = ({ id, at, ...value }) => value;

const stamp = (instant) => (instant === undefined ? undefined : isoOf(instant));

function* factEntries(file) {
  for (const list of LISTS) {
    for (const { id, at, value } of itemsOf(file, list).sort((a, b) => a.place - b.place))
      yield [itemKey(list, id), { ...value, at: stamp(at), id }];
  }
  for (const field of PLAIN_FIELDS) yield [field, file[field]];
  if (file.minute !== undefined) yield ['minute', minuteText(file)];
  for (const [period, { start, end, lastMinute }] of Object.entries(file.stamps)) {
    yield [`periods/${period}/start`, stamp(start)];
    yield [`periods/${period}/end`, stamp(end)];
    yield [`periods/${period}/lastMinute`, lastMinute && minuteText(lastMinute)];
  }
  if (file.suspensions.length > 0)
    yield [
      'suspensions',
      file.suspensions.map(({ start, end }) => ({ start: stamp(start), end: stamp(end) })),
    ];
  for (const side of SIDES) {
    const { formation, starters } = lineupOf(file, side) ?? {};
    if (starters) yield [`lineups/${side}`, { formation, starters }];
    for (const [name, count] of Object.entries(file.stats[side] ?? {}))
      yield [`stats/${side}/${name}`, Array.isArray(count) ? count.map(minuteText) : count];
  }
  for (const field of TEAM_FIELDS) yield [field, file[field]];
}

/** `file` is the match as the feed's reader gives it, so the way in which it was typed makes no difference. */
export const factsOf = (file) => new Map([...factEntries(file)].filter(([, value]) => value !== undefined));

/** Each is `{ key, was, value }`. An item's also has the ids that it `follows`, which tell its place. */
export function changesBetween(before, after) {
  function idsBefore(key) {
    const keys = [...(after.has(key) ? after : before).keys()];
    const items = keys.slice(0, keys.indexOf(key)).map(itemIn);
    return items.filter(({ list }) => list === itemIn(key).list).map(({ id }) => id);
  }
  return [...new Set([...after.keys(), ...before.keys()])]
    .filter((key) => !isSame(before.get(key), after.get(key)))
    .map((key) => ({
      key,
      was: before.get(key),
      value: after.get(key),
      follows: itemIn(key) && idsBefore(key),
    }));
}

/** An item typed by hand has an id made from its minute and its place, which a change would give to another. */
export function writeIds({ draft, file }, list, id) {
  const stem = (full) => full.replace(/_\d+$/, '');
  for (const item of itemsOf(file, list).filter((other) => stem(other.id) === stem(id))) {
    const path = [list, item.place];
    if (isCollection(draft.get(path))) draft.set([...path, 'id'], item.id);
    // The feed made this goal out from a line that is not YAML, so there are no fields to change.
    else if (item.id === id) draft.set(path, { ...item.value, id });
  }
}

function writeItems({ draft, file, facts }, list, changes) {
  const items = itemsOf(file, list);
  // A line that the feed cannot read may still show whose it is.
  const idIn = (line = '') => /\bid\W+([\w-]+)/.exec(JSON.stringify(line))?.[1];
  for (const { id } of changes) writeIds({ draft, file }, list, id);
  const ids = (draft.get([list]) ?? []).map(
    (line, place) => items.find((item) => item.place === place)?.id ?? idIn(line),
  );

  for (const { key, id, value, follows } of changes) {
    const place = ids.indexOf(id);
    if (value && facts.has(key)) {
      for (const name of Object.keys({ ...facts.get(key), ...value }))
        draft.set([list, place, name], value[name]);
    } else if (place >= 0) {
      draft.set([list, place], value);
      if (!value) ids.splice(place, 1);
    } else if (value) {
      const newPlace = ids.findLastIndex((other) => follows.includes(other)) + 1;
      draft.insert(list, value, newPlace);
      ids.splice(newPlace, 0, id);
    }
  }
}

/** Gives each fact its `value`. An item that the file lacks goes back to its place. */
export function writeFacts(context, changes) {
  for (const list of LISTS) {
    const ofList = changes
      .map((change) => ({ ...change, ...itemIn(change.key) }))
      .filter((one) => one.list === list);
    writeItems(context, list, ofList);
  }
  for (const { key, value } of changes.filter((change) => !itemIn(change.key))) {
    context.draft.set(key.split('/'), value);
    if (key === 'minute') context.draft.set(['addedMinute'], undefined);
  }
}

export const revert = (context, { changes }) =>
  writeFacts(
    context,
    changes.map((change) => ({ ...change, value: change.was })),
  );
