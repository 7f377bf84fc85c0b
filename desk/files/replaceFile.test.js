import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { folderWith, writeFiles } from '../../server/test/folders.js';
import { replaceFile } from './replaceFile.js';

const fileWith = (text) => path.join(folderWith({ 'm1.yaml': text }), 'm1.yaml');
const adding = (text) => (bytes) => ({ bytes: Buffer.from(bytes + text) });

const SAVES = {
  'in place': (file, text) => fs.writeFileSync(file, text),
  'by rename'(file, text) {
    fs.writeFileSync(`${file}~`, text);
    fs.renameSync(`${file}~`, file);
  },
};

for (const [how, save] of Object.entries(SAVES)) {
  test(`a hand edit saved ${how} between the read and the write is kept`, async () => {
    const file = fileWith('first');
    await replaceFile(file, (bytes) => {
      if (String(bytes) === 'first') save(file, 'first, hand');
      return adding(', desk')(bytes);
    });
    assert.equal(fs.readFileSync(file, 'utf8'), 'first, hand, desk');
  });
}

test('it waits for another desk that is writing', async () => {
  const file = fileWith('first');
  const lock = path.join(path.dirname(file), '.m1.yaml.tmp');
  fs.writeFileSync(lock, 'first, other');
  const saving = replaceFile(file, adding(', desk'));
  fs.renameSync(lock, file);
  await saving;
  assert.equal(fs.readFileSync(file, 'utf8'), 'first, other, desk');
});

test('a link stays a link, and the file keeps its permissions', async () => {
  const file = fileWith('first');
  const link = path.join(folderWith(), 'm1.yaml');
  fs.chmodSync(file, 0o664);
  fs.symlinkSync(file, link);
  await replaceFile(link, adding(', desk'));
  assert.ok(fs.lstatSync(link).isSymbolicLink());
  assert.equal(fs.readFileSync(file, 'utf8'), 'first, desk');
  assert.equal(fs.statSync(file).mode & 0o777, 0o664);
});

test('the lock of a desk that died is taken over', async () => {
  const file = fileWith('first');
  const lock = path.join(path.dirname(file), '.m1.yaml.tmp');
  fs.writeFileSync(lock, 'first, hal');
  fs.utimesSync(lock, 0, 0);
  await replaceFile(file, adding(', desk'));
  assert.deepEqual([fs.readFileSync(file, 'utf8'), fs.existsSync(lock)], ['first, desk', false]);
});

test('a file is created with its folder, and deleted', async () => {
  const file = path.join(folderWith(), 'articles/a.md');
  await replaceFile(file, (bytes) => ({ bytes: Buffer.from(`was ${bytes}`) }));
  assert.equal(fs.readFileSync(file, 'utf8'), 'was undefined');
  await replaceFile(file, () => ({}));
  assert.deepEqual(fs.readdirSync(path.dirname(file)), []);
});

// The two set-ups of docs/deployment.md, with users who need no account.
const [DESK, ANA, FEED, STRANGER, GROUP] = [61_001, 61_002, 61_003, 61_004, 61_000];
const ACL = [`u:${DESK}:rwX`, `u:${ANA}:rwX`, `u:${FEED}:rX`];
const SET_UPS = {
  'an ACL': `setfacl -R -m ${[...ACL, ...ACL.map((entry) => `d:${entry}`)]} .`,
  'a shared group': `chgrp -R ${GROUP} . && chmod -R g+rwX . && find . -type d -exec chmod g+s {} +`,
};

for (const [setUp, command] of Object.entries(SET_UPS)) {
  const skip = process.getuid?.() !== 0 && 'only root can act as other users';
  test(`with ${setUp}, the desk’s saves lock no editor out and let nobody else in`, { skip }, async (t) => {
    const folder = fs.mkdtempSync(path.join(tmpdir(), 'access-'));
    t.after(() => fs.rmSync(folder, { recursive: true }));
    writeFiles(folder, { 'matches/m1.yaml': 'first' });
    execFileSync('sh', ['-c', `chown -R ${ANA}:${ANA} . && chmod -R go= . && ${command}`], { cwd: folder });
    const gidOf = (uid) => (setUp === 'an ACL' || uid === STRANGER ? uid : GROUP);
    const files = ['matches/m1.yaml', 'jackpot.yaml', 'articles/a.md'].map((file) => path.join(folder, file));

    const save = `
      const { replaceFile } = await import('${new URL('replaceFile.js', import.meta.url)}');
      process.setgroups([${gidOf(DESK)}]);
      process.setgid(${DESK});
      process.setuid(${DESK});
      process.umask(0o077);
      for (const file of process.argv.slice(1)) await replaceFile(file, () => ({ bytes: Buffer.from('desk') }));`;
    execFileSync(process.execPath, ['--input-type=module', '-e', save, ...files]);

    const may = (uid, flag, file) => spawnSync('test', [flag, file], { uid, gid: gidOf(uid) }).status === 0;
    for (const file of files) {
      assert.equal(fs.readFileSync(file, 'utf8'), 'desk');
      const access = [
        may(ANA, '-w', file),
        may(ANA, '-w', path.dirname(file)),
        may(FEED, '-r', file),
        may(STRANGER, '-r', file),
      ];
      assert.deepEqual(access, [true, true, true, false], file);
    }
  });
}
