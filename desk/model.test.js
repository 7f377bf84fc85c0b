// Two editors, resends, old copies saved by hand and crashes, in random orders. Whatever happens, each confirmed
// entry is in the file exactly once or is named as lost.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { inPackage } from '../server/cli/options.js';
import { folderWith, groupFolderWith, matchFile } from '../server/test/folders.js';
import { startProgram } from '../server/test/program.js';
import { addEditor } from './access/editors.js';
import { startDesk } from './server.js';
import { answerTo, clientOf, goal, IN_PLAY, KICKOFF, removal, statistics, urlFor } from './test/desk.js';

const COMMENT = '# Lo anota Deportes';
const MARK_KINDS = { finish: 'end' };

const pick = (list, number) => list[number % list.length];
const isOfClock = ({ entries }) => entries.some(({ entry }) => !entry.list && entry.do !== 'stats');
const isOfStats = ({ entries }) => entries[0].entry.do === 'stats';
const isOfGoal = ({ entries: [{ entry }] }, minute) => (entry.value ?? entry.was)?.minute === minute;

/** Runs the steps on a desk that `start(folders)` gives, which may be told to `dieAt` a step of its next save. */
async function play(steps, start) {
  const contentFolder = groupFolderWith({ 'matches/m50.yaml': matchFile(`${COMMENT}\n${IN_PLAY}`) });
  const [file, lock] = ['m50.yaml', '.m50.yaml.tmp'].map((name) => path.join(contentFolder, 'matches', name));
  const stateFolder = folderWith();
  const keys = ['Ana', 'Luis'].map((name) => addEditor(stateFolder, name));
  let desk = await start({ contentFolder, stateFolder });
  const editor = (number) => clientOf(urlFor(pick(keys, number), desk.url));
  const read = () => readFileSync(file, 'utf8');
  const copies = [read()];
  const confirmed = [];
  /** What the editors were told is saved. `goals` has, by its minute, how often each should be in the file. */
  const expected = { goals: new Map(), marks: [], corners: undefined };
  let count = 0;

  /** An entry that an editor might make on seeing `match`, and what to expect once it is confirmed. */
  function entryFor(kind, match, number) {
    const minute = `${count}`;
    const at = KICKOFF + count * 1000;
    const seen = pick(match.events, number);
    if (kind === 'disallow' && seen) return [removal(seen), () => expected.goals.set(seen.value.minute, 0)];
    if (kind === 'stats') {
      const corners = count;
      const value = { ...match.stats, home: { corners } };
      return [statistics(value, match.stats), () => (expected.corners = corners)];
    }
    if (kind === 'clock' && match.next) {
      const step = number % 2 ? match.next : { do: 'suspend' };
      return [{ ...step, at }, () => expected.marks.push({ kind: MARK_KINDS[step.do] ?? step.do, at })];
    }
    return [goal(pick(['mar', 'hai'], number), { minute }), () => expected.goals.set(minute, 1)];
  }

  async function crashDuring(send, { crashAt, oldCopy }) {
    desk.dieAt(crashAt);
    if (desk.isProcess) await assert.rejects(send, TypeError);
    else await send();
    await desk.stop();
    // As if the restart took a while.
    if (existsSync(lock)) utimesSync(lock, 0, 0);
    if (oldCopy !== undefined) writeFileSync(file, pick(copies, oldCopy));
    desk = await start({ contentFolder, stateFolder });
  }

  async function enter(step) {
    count += 1;
    const [fields, onConfirmed] = entryFor(step.kind, await editor(step.number).match(), step.number);
    const entry = { ...fields, request: `request${count}` };
    const send = () => editor(step.number).insist(entry);
    if (step.crashAt) await crashDuring(send, step);
    const { status, isChanged, reason } = await send();
    if (status !== 200) return assert.match(reason, /^(lostFirst|changed|notNow)$/);
    confirmed.push(entry);
    if (isChanged) onConfirmed();
    copies.push(read());
  }

  async function resend({ number }) {
    if (confirmed.length === 0) return;
    const before = read();
    await editor(number).save(pick(confirmed, number));
    assert.equal(read(), before);
  }

  /** Both editors tap at once. */
  async function answer({ kind, number }) {
    const { losses, marks } = await editor(0).match();
    if (losses.length === 0) return;
    const loss = pick(losses, number);
    const entries = [0, 1].map((one) => ({
      ...answerTo(kind, loss),
      request: `answer${confirmed.length}by${one}`,
    }));
    const answers = await Promise.all(entries.map((entry, one) => editor(one).save(entry)));
    assert.equal(answers.filter(({ isChanged }) => isChanged).length, 1);
    confirmed.push(...entries);
    if (kind === 'restore') return;
    for (const minute of expected.goals.keys()) if (isOfGoal(loss, minute)) expected.goals.delete(minute);
    if (isOfStats(loss)) expected.corners = undefined;
    if (isOfClock(loss))
      expected.marks = expected.marks.filter(({ at }) => marks.some((mark) => mark.at === at));
  }

  async function check({ isAllRestored = false } = {}) {
    const { events, marks, stats, losses } = await editor(count).match();
    const ids = read().match(/m50-request\d+/g) ?? [];
    assert.equal(new Set(ids).size, ids.length);
    assert.ok(read().startsWith(COMMENT));
    if (isAllRestored) assert.deepEqual(losses, []);
    for (const [minute, times] of expected.goals) {
      const isAsConfirmed = events.filter(({ value }) => value.minute === minute).length === times;
      assert.equal(
        losses.filter((loss) => isOfGoal(loss, minute)).length,
        isAsConfirmed ? 0 : 1,
        `goal ${minute}`,
      );
    }
    if (expected.corners) assert.equal(losses.some(isOfStats), stats.home.corners !== expected.corners);
    for (const { kind, at } of expected.marks)
      assert.ok(marks.some((mark) => mark.kind === kind && mark.at === at) || losses.some(isOfClock));
  }

  const saveOldCopy = ({ number }) => writeFileSync(file, pick(copies, number));
  try {
    for (const step of steps) {
      await ({ resend, saveOldCopy, restore: answer, dismiss: answer }[step.kind] ?? enter)(step);
      await check();
    }
    await editor(0).save(answerTo('restore', ...(await editor(0).match()).losses));
    await check({ isAllRestored: true });
  } finally {
    await desk.stop();
  }
}

const ENTRIES = ['goal', 'goal', 'goal', 'disallow', 'stats', 'clock', 'clock'];
const OTHERS = ['resend', 'saveOldCopy', 'saveOldCopy', 'restore', 'restore', 'dismiss'];
const number = fc.noBias(fc.nat(1000));
const step = fc.record({ kind: fc.noBias(fc.constantFrom(...ENTRIES, ...OTHERS)), number });
const oldCopy = fc.option(number, { nil: undefined, freq: 2 });

test('across restarts, each confirmed entry is in the file once or is named as lost', async () => {
  const start = async (folders) => ({ ...(await startDesk({ ...folders, port: 0 })), dieAt() {} });
  const restart = fc.record({ kind: fc.constantFrom(...ENTRIES), number, crashAt: fc.constant(1), oldCopy });
  const steps = fc.array(fc.oneof({ arbitrary: step, weight: 15 }, { arbitrary: restart, weight: 1 }), {
    minLength: 30,
    maxLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(steps, (some) => play(some, start)),
    { seed: 2026, numRuns: 5, endOnFailure: true },
  );
});

test('and so it is with a kill -9 at each stage of a save', async () => {
  const counter = path.join(folderWith(), 'steps-left');
  const hook = new URL('test/dieAtStep.js', import.meta.url).href;

  async function start({ contentFolder, stateFolder }) {
    rmSync(counter, { force: true });
    const options = ['--content', contentFolder, '--state', stateFolder, '--port', '0'];
    const desk = await startProgram(
      process.execPath,
      ['--import', hook, inPackage('server/bin/desk.js'), ...options],
      {
        env: { ...process.env, STEPS_LEFT: counter },
      },
    );
    return { ...desk, isProcess: true, dieAt: (crashAt) => writeFileSync(counter, String(crashAt)) };
  }

  // Amid the new file, amid the journal's record, after that record, after the rename, and amid the last line.
  const crashes = [{ crashAt: 2 }, { crashAt: 5 }, { crashAt: 6 }, { crashAt: 7 }, { crashAt: 10 }];
  const withOldCopy = [6, 7].map((crashAt) => ({ crashAt, oldCopy: 1 }));
  const stretches = fc.sample(fc.array(step, { minLength: 5, maxLength: 5 }), { seed: 2026, numRuns: 7 });
  const steps = [...crashes, ...withOldCopy].flatMap((crash, index) => [
    ...stretches[index],
    { kind: 'goal', number: index, ...crash },
  ]);
  await play(steps, start);
});
