import assert from 'node:assert/strict';
import {
  appendFileSync,
  chmodSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { inPackage } from '../server/cli/options.js';
import { folderWith, groupFolderWith, matchFile, writeFiles } from '../server/test/folders.js';
import { startProgram } from '../server/test/program.js';
import { openJournal } from './journal.js';
import { clientOf, correction, deskWith, goal, IN_PLAY, undoOf } from './test/desk.js';

const journalIn = (folder) =>
  path.join(
    folder,
    readdirSync(folder).find((name) => name.startsWith('journal')),
  );

/** As a crash leaves it when the entry's record is the last thing written. */
function dropLastLine(desk) {
  const file = journalIn(desk.stateFolder);
  writeFileSync(file, readFileSync(file, 'utf8').replace(/.*\n$/, ''));
}

test('each entry shows who made it and when, after a restart too', async (t) => {
  const desk = await deskWith(t);
  await desk.save(goal('mar'));
  desk.pass(1);
  await desk.colleague.save(correction((await desk.match()).events[0], { player: 2 }));
  await desk.colleague.save(undoOf(await desk.save({ do: 'end', period: 'FIRST_HALF' })));
  await desk.save({ do: 'resume' });

  const restarted = await desk.another();
  const [{ enteredBy, correctedBy }] = (await restarted.match()).events;
  assert.deepEqual(enteredBy, { editor: 'Ana', time: '2026-06-24T22:10:30.000Z' });
  assert.deepEqual(correctedBy, { editor: 'Luis', time: '2026-06-24T22:11:30.000Z' });
  const { entries } = await restarted.get('matches/m50/journal');
  assert.deepEqual(
    entries.map(({ editor, entry }) => `${editor} ${entry.do}`),
    ['Luis undo', 'Ana end', 'Luis correct', 'Ana add'],
  );
  assert.deepEqual([entries[0].entry.about[0].do, entries[3].entry.value.minute], ['end', '11']);
});

test('a disallowed goal stays out when its entry is sent again to a restarted desk', async (t) => {
  const desk = await deskWith(t);
  const entry = { ...goal('mar'), request: 'retried' };
  const answer = await desk.save(entry);
  await desk.save(undoOf(answer));
  assert.deepEqual(await (await desk.another()).save(entry), answer);
  assert.equal((await desk.feed()).score, '0–0');
});

test('an entry that changed nothing is not applied later either', async (t) => {
  const desk = await deskWith(t);
  await desk.save({ do: 'finish' });
  const second = { do: 'finish', request: 'second' };
  await desk.colleague.save(second);
  await desk.save({ do: 'reopen' });
  await (await desk.another()).colleague.save(second);
  assert.equal((await desk.match()).status, 'LIVE');
});

test('after a crash, a recorded entry counts as saved only if its file was replaced', async (t) => {
  for (const wasReplaced of [true, false]) {
    const desk = await deskWith(t);
    const before = desk.read();
    const entry = { ...goal('mar'), request: 'crashed' };
    await desk.save(entry);
    dropLastLine(desk);
    if (!wasReplaced) desk.write(before);

    const restarted = await desk.another();
    assert.equal((await restarted.get('matches/m50/journal')).entries.length, Number(wasReplaced));
    await restarted.save(entry);
    const { events, losses } = await restarted.match();
    assert.deepEqual([events.map(({ enteredBy }) => enteredBy.editor), losses], [['Ana'], []]);
  }
});

test('the journal is open to a group only if its folder is', () => {
  const modes = [0o700, 0o2775].map((mode) => {
    const stateFolder = folderWith();
    chmodSync(stateFolder, mode);
    openJournal({ contentFolder: folderWith(), stateFolder, now: Date.now });
    return statSync(journalIn(stateFolder)).mode & 0o777;
  });
  assert.deepEqual(modes, [0o600, 0o660]);
});

test('a line that was cut short does not take the next one with it', async (t) => {
  const desk = await deskWith(t);
  appendFileSync(journalIn(desk.stateFolder), '{"time":"2026-06');
  await desk.save(goal('mar'));
  assert.equal((await (await desk.another()).match()).events[0].enteredBy.editor, 'Ana');
});

test('an entry that cannot be recorded is refused, and the file stays as it was', async (t) => {
  const desk = await deskWith(t);
  const [before, journal] = [desk.read(), journalIn(desk.stateFolder)];
  rmSync(journal);
  mkdirSync(journal);
  assert.deepEqual([(await desk.enter(goal('mar'))).reason, desk.read()], ['unwritable', before]);
});

test('a write that the disk cuts short says so, and the same request goes through once there is room', async (t) => {
  const text = matchFile(`${'# Lo anota Deportes'.repeat(200)}\n${IN_PLAY}`);
  const folder = groupFolderWith({ 'matches/m50.yaml': text });
  const options = ['--content', folder, '--state', folderWith(), '--port', '0'];
  const command = [process.execPath, inPackage('server/bin/desk.js'), ...options];
  const program = await startProgram('sh', ['-c', 'ulimit -f 2 && exec "$@"', 'sh', ...command]);
  t.after(program.stop);
  const desk = clientOf(program.url);
  const entry = { ...goal('mar', { minute: '1' }), request: 'nospace' };

  assert.deepEqual(await desk.enter(entry), { status: 507, reason: 'unwritable', values: { code: 'EFBIG' } });
  assert.equal(readFileSync(path.join(folder, 'matches/m50.yaml'), 'utf8'), text);
  assert.deepEqual(readdirSync(path.join(folder, 'matches')), ['m50.yaml']);

  writeFiles(folder, { 'matches/m50.yaml': matchFile(IN_PLAY) });
  await desk.save(entry);
  assert.equal((await desk.match()).events.length, 1);
});
