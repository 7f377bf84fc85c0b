import assert from 'node:assert/strict';
import * as fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { folderWith } from '../../server/test/folders.js';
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
