// The desk as an editor finds it: by roles and English labels.
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { inPackage } from '../../server/cli/options.js';
import { runToEnd, startCommand } from '../../server/test/feedProcess.js';
import { folderWith } from '../../server/test/folders.js';
import { button } from './app.js';

const GROUP_MATCHES = 72;
const kickoffOf = (id) =>
  Date.parse(/^kickoffUtc: (.*)/m.exec(readFileSync(inPackage(`content/matches/${id}.yaml`), 'utf8'))[1]);

/** A zone in which it is about noon, so that no test meets a midnight. */
export function noonZone() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

export const LAPTOP = { viewport: { width: 1280, height: 800 }, isMobile: false, timezoneId: noonZone() };

/** A folder from new-content, shifted so that this match kicks off now. */
export async function rehearsalAt(id) {
  const folder = folderWith();
  const start = new Date(Date.now() - (kickoffOf(id) - kickoffOf('m1')));
  const { exitCode, stderr } = await runToEnd('new-content', folder, '--start', start.toISOString());
  if (exitCode !== 0) throw new Error(stderr);
  return folder;
}

export function addGroupResults(folder) {
  for (let number = 1; number <= GROUP_MATCHES; number += 1)
    cpSync(inPackage(`content/matches/m${number}.yaml`), path.join(folder, `matches/m${number}.yaml`));
}

export const readIn = (folder, file) => readFileSync(path.join(folder, file), 'utf8');

export const editByHand = (folder, file, from, to) =>
  writeFileSync(path.join(folder, file), readIn(folder, file).replace(from, to));

export const startDeskOn = (folder, ...args) => startCommand('desk', '--content', folder, ...args);

export const cardOf = (page, id) => page.locator(`#${id}`);

export async function tap(within, ...names) {
  for (const name of names) await button(within, name).tap();
}
