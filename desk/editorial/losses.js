// Lists what hand edits have dropped from the forms' files, and restores or dismisses it.
import path from 'node:path';
import { contentHash } from '../../server/hash.js';
import { bytesOf } from '../files/replaceFile.js';
import { FORMS } from './forms.js';
import { lossIn, squadLossIn } from './history.js';
import { editedFile, readValues } from './records.js';
import { replacePlayer } from './squads.js';

const servedRecords = ({ store }, kind) => store.collections[kind].view().records;

/** Its `id` changes once it is answered, so a second tap finds nothing to do. */
function lossOf(newsroom, kind, recordId, bytes) {
  const records = newsroom.journal.recordsOf(kind, recordId);
  const team = kind === 'teams' && servedRecords(newsroom, kind).find(({ id }) => id === recordId);
  const { values: present, faults } = kind in FORMS && bytes ? readValues(kind, bytes) : {};
  const loss = team ? squadLossIn(records, team.squad) : present && !faults && lossIn(records, present);
  return loss && { ...loss, present, id: contentHash(JSON.stringify([records.at(-1).request, loss.values])) };
}

/** Every page asks every few seconds, so each loss is worked out once for a version of its file. */
const known = new WeakMap();

export function listLosses(newsroom) {
  const { folder, store, journal } = newsroom;
  journal.refresh();

  function describe(kind, recordId) {
    const loss = lossOf(newsroom, kind, recordId, bytesOf(path.join(folder, store.fileOf(kind, recordId))));
    if (!loss) return [];
    const { id, record, present = record.entry.values, values = {} } = loss;
    const name = present.title ?? present.name ?? present.playerName;
    const entry = { do: record.entry.do, kind, name, fields: Object.keys(values) };
    return [{ id, kind, recordId, entries: [{ editor: record.editor, time: record.time, entry }] }];
  }

  return [...Object.keys(FORMS), 'teams'].flatMap((kind) =>
    servedRecords(newsroom, kind).flatMap((served) => {
      const id = served.id ?? kind;
      const count = journal.recordsOf(kind, id).length;
      if (count === 0) return [];
      if (known.get(served)?.count !== count) known.set(served, { count, losses: describe(kind, id) });
      return known.get(served).losses;
    }),
  );
}

export async function answerLoss(
  newsroom,
  { request, do: action, kind, recordId: id, loss: lossId },
  editor,
) {
  const { store, journal } = newsroom;
  const { content } = await store.load();
  const file = store.fileOf(kind, id);
  const pending = (bytes) => [lossOf(newsroom, kind, id, bytes)].find((loss) => loss?.id === lossId);
  const loss = file && pending(bytesOf(path.join(newsroom.folder, file)));
  if (!loss) return { id };

  const { values } = loss.record.entry;
  if (kind === 'teams' && action === 'restore')
    return replacePlayer(newsroom, { request, values: { team: id, ...values }, isRestore: true }, editor);

  function change(before) {
    const answer = { id };
    if (!pending(before)) return { bytes: before, answer };
    if (action === 'restore') {
      const bytes = loss.values && editedFile(newsroom, { kind, id, content }, before, loss.values);
      return { bytes, answer };
    }
    const changes = Object.entries(loss.values ?? {}).map(([key, was]) => ({
      key,
      was,
      value: loss.present[key],
      isDismissal: true,
    }));
    return { bytes: before, answer, changes };
  }

  const entry = { do: action, values: kind === 'teams' ? values : undefined };
  return journal.save({ request, editor, kind, id, file, entry }, change);
}
