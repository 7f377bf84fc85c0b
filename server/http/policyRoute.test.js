import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { privacyPolicy } from '../../contract/privacyPolicy.js';
import { eventually, startCommand } from '../test/feedProcess.js';
import { groupFolderWith, matchFile, writeFiles } from '../test/folders.js';

const folder = groupFolderWith({
  'matches/m50.yaml': matchFile(),
  'publisher.yaml': 'contact: deportes@example.com\nname: El Diario\n',
});
const server = await startCommand('feed', '--content', folder);
after(server.stop);

const readPage = async () => String((await server.ask('/privacy')).bytes);
const partIn = (page, language) => page.split(`<article id="${language}"`)[1].split('</article>')[0];
const unescaped = (html) => html.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
const outlineOf = (words) => JSON.stringify(words, (_, value) => (typeof value === 'string' ? '' : value));

test('both languages have the same parts', () => {
  assert.equal(outlineOf(privacyPolicy.es), outlineOf(privacyPolicy.en));
});

test('the feed alone serves the whole policy in both languages, with the publisher', async () => {
  const page = await readPage();
  for (const language of ['es', 'en']) {
    const { promise, summary, sections } = privacyPolicy[language];
    const paragraphs = Object.values(sections).flatMap(Object.values);
    for (const words of [promise, summary, ...paragraphs, 'El Diario', 'deportes@example.com']) {
      assert.ok(unescaped(partIn(page, language)).includes(words), words);
    }
  }
});

test('the page may load nothing, and is the same in any reader’s language', async () => {
  const { status, headers, bytes } = await server.ask('/privacy', { headers: { 'accept-language': 'en' } });
  assert.deepEqual([status, headers['content-type']], [200, 'text/html; charset=utf-8']);
  assert.match(headers['content-security-policy'], /^default-src 'none';/);
  assert.equal(String(bytes), await readPage());
});

test('a new name is published at once, and stays text', async () => {
  const name = '</title><b>Q&A</b> "$&"';
  writeFiles(folder, { 'publisher.yaml': `contact: <i>aquí</i>\nname: '${name}'\n` });
  await eventually(async () => assert.ok(unescaped(await readPage()).includes(name)));
  const page = await readPage();
  assert.doesNotMatch(page, /<[bi]>/);
  assert.equal(page.match(/<\/title>/g).length, 1);
});

test('without a publisher the policy is still served', async () => {
  rmSync(path.join(folder, 'publisher.yaml'));
  await eventually(async () => assert.doesNotMatch(await readPage(), /class="publisher"/));
  const page = await readPage();
  assert.ok(page.includes(privacyPolicy.es.promise));
  assert.doesNotMatch(page, /undefined/);
});
