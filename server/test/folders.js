// Content folders and web builds for tests.
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inPackage } from '../cli/options.js';
import { createContentStore } from '../content/store.js';

export function writeFiles(folder, files) {
  for (const [file, bytes] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, file)), { recursive: true });
    writeFileSync(path.join(folder, file), bytes);
  }
}

let root;

/** A new folder with the given files, removed when the process ends. */
export function folderWith(files = {}) {
  if (!root) {
    root = mkdtempSync(path.join(tmpdir(), 'world-cup-'));
    process.once('exit', () => rmSync(root, { recursive: true, force: true }));
  }
  const folder = mkdtempSync(path.join(root, 'folder-'));
  writeFiles(folder, files);
  return folder;
}

/** Group C's four teams, and the given files. */
export function groupFolderWith(files) {
  const folder = folderWith(files);
  for (const team of ['bra', 'mar', 'hai', 'sco']) {
    cpSync(inPackage(`content/teams/${team}.yaml`), path.join(folder, `teams/${team}.yaml`), {
      force: false,
    });
  }
  return folder;
}

/** Morocco–Haiti with the required fields only, after the given lines. */
export const matchFile = (lines = 'status: SCHEDULED') => `${lines}
homeTeamId: mar
awayTeamId: hai
group: C
stadium: Atlanta Stadium
city: Atlanta
kickoffUtc: 2026-06-24T22:00:00Z
stage: GROUP
`;

/** Morocco–Haiti, finished, with this many goals by Hakimi. */
export function winBy(goals) {
  const events = Array.from(
    { length: goals },
    (_, n) => `  - { minute: ${n + 1}, type: GOAL, team: mar, player: 2 }`,
  );
  return matchFile(
    ['status: FINISHED', `homeScore: ${goals}`, 'awayScore: 0', 'events:', ...events].join('\n'),
  );
}

export const articleFile = ({ body = 'Texto.', ...fields } = {}) => {
  const all = {
    title: 'Título',
    author: 'Deportes',
    category: 'Crónica',
    publishedAt: '2020-01-01T12:00Z',
    ...fields,
  };
  const lines = Object.entries(all).map(([name, value]) => `${name}: ${value}`);
  return ['---', ...lines, '---', '', body, ''].join('\n');
};

/** Without the faults that depend on today's date. */
export const loadFolder = (folder) => createContentStore(folder, { now: () => undefined }).load();

export const loadTournament = () => loadFolder(inPackage('content'));

let states;

/** For `XDG_STATE_HOME`, so that no feed under test keeps its copies in the real home folder. */
export const stateHome = () => (states ??= folderWith());
