// Lists, opens, saves and withdraws articles, absences, transfers, the jackpot and the publisher.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { slugOf } from '../../server/content/fileNames.js';
import { KINDS } from '../../server/content/kinds.js';
import { ContentError } from '../../server/content/text.js';
import { Refusal } from '../refusal.js';
import { checkFile, checkRoomFor, orRefuse } from './checks.js';
import { openDocument } from './document.js';
import { FORMS, valuesOf } from './forms.js';

const MOST_NAME_LENGTH = 60;

const pick = (object, names) => Object.fromEntries(names.map((name) => [name, object[name]]));
const differences = (a, b) => Object.keys(a).filter((name) => a[name] !== b[name]);
const formValues = (kind, sent) => valuesOf(kind, (name) => sent[name]);

/** The `values` of a file, or none with the `faults` if not even its fields can be told apart. */
function readValues(kind, bytes) {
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
      editor: journal.recordsOf(kind, id).at(-1)?.editor,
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

/**
 * Writes the fields in which `values` differs from `was`, the form as it was opened. If someone else has changed
 * one of those meanwhile, nothing is saved, and the refusal has their values.
 */
export async function saveRecord({ store, journal, now }, kind, sent, editor) {
  const { content } = await store.load();
  const [was, values] = [formValues(kind, sent.was), formValues(kind, sent.values)];
  const changes = pick(values, differences(values, was));
  const id = sent.id ?? newIdOf(kind, values, sent.request);

  function change(before) {
    if (!before && sent.id) throw new Refusal('withdrawn');
    checkRoomFor(kind, id, store.collections[kind].view().ids);
    const document = orRefuse('unreadable', () => openDocument(before, FORMS[kind]));
    const present = valuesOf(kind, document.get);
    const clashes = Object.keys(changes).filter((name) => ![was[name], values[name]].includes(present[name]));
    if (clashes.length > 0) throw new Refusal('changed', { values: pick(present, clashes) });

    const merged = { ...present, ...changes };
    const time = new Date(now()).toISOString().replace(/\.\d+/, '');
    Object.assign(merged, FORMS[kind].filledIn(merged, { changes, time, teams: content.teams }));
    for (const name of differences(merged, present)) document.set([name], merged[name]);
    const bytes = document.bytes();
    checkFile(store, kind, id, bytes);
    return { bytes, answer: { id } };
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
