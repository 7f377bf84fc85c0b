// Lists, opens, saves and withdraws articles, absences, transfers, the jackpot and the publisher.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { slugOf } from '../../server/content/fileNames.js';
import { KINDS } from '../../server/content/kinds.js';
import { ContentError } from '../../server/content/text.js';
import { Refusal } from '../refusal.js';
import { checkFile, checkRoomFor, orRefuse } from './checks.js';
import { openDocument } from './document.js';
import { differences, FORMS, valuesOf } from './forms.js';
import { lossIn } from './history.js';

const MOST_NAME_LENGTH = 60;
const JUST_ADDED_MS = 60 * 60_000;

const pick = (object, names) => Object.fromEntries(names.map((name) => [name, object[name]]));
const formValues = (kind, sent) => valuesOf(kind, (name) => sent[name]);

/** The `values` of a file, or none with the `faults` if not even its fields can be told apart. */
export function readValues(kind, bytes) {
  try {
    return { values: valuesOf(kind, openDocument(bytes, FORMS[kind]).get) };
  } catch (error) {
    if (error instanceof ContentError) return { values: formValues(kind, {}), faults: error.faults };
    throw error;
  }
}

/** Each record in short, by kind. A file that has never been good is listed by its id alone. */
export async function listRecords({ store, journal }) {
  await store.load();

  function listOf(kind) {
    const { records, ids, faults } = store.collections[kind].view();
    const faulty = new Set(faults.map(({ id }) => id));
    const recordsById = new Map(records.map((record) => [record.id ?? kind, record]));
    return [...ids].map((id) => ({
      id,
      ...pick(recordsById.get(id) ?? {}, [...FORMS[kind].listed, 'sample']),
      hasFaults: faulty.has(id),
      editor: journal.recordsOf(kind, id).findLast(({ entry }) => entry.values)?.editor,
    }));
  }
  return Object.fromEntries(Object.keys(FORMS).map((kind) => [kind, listOf(kind)]));
}

export async function openRecord({ store, folder }, kind, id) {
  await store.load();
  const file = store.fileOf(kind, id);
  if (!file) throw new Refusal('withdrawn');
  return readValues(kind, await readFile(path.join(folder, file)));
}

/** The request's id in the name keeps two records apart, and never hands a withdrawn article's id to another. */
function newIdOf(kind, values, request) {
  if (KINDS[kind].isSingle) return kind;
  return slugOf(`${slugOf(FORMS[kind].nameOf(values)).slice(0, MOST_NAME_LENGTH)} ${request.slice(-6)}`);
}

function fileOf(store, kind, id) {
  const { isSingle, endings } = KINDS[kind];
  return store.fileOf(kind, id) ?? `${isSingle ? id : `${kind}/${id}`}${endings[0]}`;
}

/** The file's bytes with these `changes` and what the desk fills in, unless the feed would refuse them. */
export function editedFile({ store, now }, { kind, id, content }, before, changes) {
  const document = openDocument(before, FORMS[kind]);
  const present = valuesOf(kind, document.get);
  const merged = { ...present, ...changes };
  const time = new Date(now()).toISOString().replace(/\.\d+/, '');
  Object.assign(merged, FORMS[kind].filledIn(merged, { changes, time, teams: content.teams }));
  for (const name of differences(merged, present)) document.set([name], merged[name]);
  const bytes = document.bytes();
  checkFile(store, kind, id, bytes);
  return bytes;
}

/** Two editors may hear of one injury. This runs under the lock, so of two who save at once, one is asked. */
function checkIsNew({ folder, journal, now }, kind, values) {
  const nameOf = (some) => FORMS[kind].nameOf(some).toLowerCase();
  const isAlike = ({ entry, time, file }) =>
    entry.do === 'add' &&
    now() - Date.parse(time) < JUST_ADDED_MS &&
    nameOf(entry.values) === nameOf(values) &&
    existsSync(path.join(folder, file));
  const { editor, time } = journal.histories(kind).flat().find(isAlike) ?? {};
  if (editor) throw new Refusal('duplicate', { values: { editor, time } });
}

/**
 * Writes the fields in which `values` differs from `was`, the form as it was opened. If someone else has changed
 * one of those meanwhile, nothing is saved, and the refusal has their values.
 */
export async function saveRecord(newsroom, kind, sent, editor) {
  const { store, journal } = newsroom;
  const { content } = await store.load();
  const [was, values] = [formValues(kind, sent.was), formValues(kind, sent.values)];
  const changes = pick(values, differences(values, was));
  const id = sent.id ?? newIdOf(kind, values, sent.request);

  function change(before) {
    if (!before && sent.id) throw new Refusal('withdrawn');
    checkRoomFor(kind, id, store.collections[kind].view().ids);
    const present = valuesOf(kind, orRefuse('unreadable', () => openDocument(before, FORMS[kind])).get);
    const clashes = Object.keys(changes).filter((name) => ![was[name], values[name]].includes(present[name]));
    if (clashes.length > 0) throw new Refusal('changed', { values: pick(present, clashes) });
    const edited = differences(changes, present);
    const lost = (before && lossIn(journal.recordsOf(kind, id), present)?.values) ?? {};
    if (edited.some((name) => name in lost)) throw new Refusal('lostFirst');

    const bytes = editedFile(newsroom, { kind, id, content }, before, changes);
    if (!before && FORMS[kind].nameOf && !sent.isConfirmed) checkIsNew(newsroom, kind, values);
    const saved = readValues(kind, bytes).values;
    // No old copy of a new file can exist, so there is nothing for one to go back to.
    const edits = before && edited.map((key) => ({ key, was: present[key], value: saved[key] }));
    return { bytes, answer: { id }, changes: edits };
  }

  const entry = { do: sent.id ? 'correct' : 'add', values: changes };
  return journal.save(
    { request: sent.request, editor, kind, id, file: fileOf(store, kind, id), entry },
    change,
  );
}

/** Only what the editor has seen is withdrawn, and the journal keeps its text. */
export async function withdrawRecord({ store, journal }, kind, { request, id, was: seen }, editor) {
  await store.load();
  const was = formValues(kind, seen);

  function change(before) {
    const present = before ? readValues(kind, before).values : was;
    const unseen = differences(present, was);
    if (unseen.length > 0) throw new Refusal('changed', { values: pick(present, unseen) });
    return { bytes: undefined, answer: { id } };
  }

  const entry = { do: 'withdraw', values: was };
  return journal.save({ request, editor, kind, id, file: fileOf(store, kind, id), entry }, change);
}
