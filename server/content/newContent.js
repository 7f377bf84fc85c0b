// The tournament as on its eve, made from the one that comes with the package.
import { cp, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parse, stringify } from 'yaml';
import { inPackage, UsageError } from '../cli/options.js';

const PLACE = ['stadium', 'city', 'kickoffUtc'];
const GROUP_FIXTURE = ['homeTeamId', 'awayTeamId', 'group', 'matchday', ...PLACE];
const KNOCKOUT_FIXTURE = ['homeSlot', 'awaySlot', ...PLACE];

async function shippedMatches() {
  const folder = inPackage('content/matches');
  const read = async (file) => ({ file, match: parse(await readFile(path.join(folder, file), 'utf8')) });
  return Promise.all((await readdir(folder)).filter((file) => /^m\d+\.yaml$/.test(file)).map(read));
}

function fixtureText(match, shiftMs) {
  const names = match.stage === 'GROUP' ? GROUP_FIXTURE : KNOCKOUT_FIXTURE;
  const fixture = {
    ...Object.fromEntries(names.map((name) => [name, match[name]])),
    kickoffUtc: new Date(Date.parse(match.kickoffUtc) + shiftMs).toISOString().replace('.000', ''),
    // A required field comes last, so that a file which is cut short is refused.
    stage: match.stage,
  };
  return `status: SCHEDULED\n\n${stringify(fixture)}`;
}

/** Writes teams and fixtures into a new or empty folder. With `start`, the opening match kicks off then. */
export async function writeNewContent(folder, { start } = {}) {
  const matches = await shippedMatches();
  const opening = Math.min(...matches.map(({ match }) => Date.parse(match.kickoffUtc)));

  await mkdir(folder, { recursive: true });
  if ((await readdir(folder)).length > 0) {
    throw new UsageError(`${folder} is not empty, so nothing was written. Name a new folder.`);
  }
  await cp(inPackage('content/teams'), path.join(folder, 'teams'), { recursive: true });
  for (const kind of ['matches', 'articles', 'pictures', 'availability', 'transfers']) {
    await mkdir(path.join(folder, kind));
  }
  for (const { file, match } of matches) {
    await writeFile(path.join(folder, 'matches', file), fixtureText(match, (start ?? opening) - opening));
  }
  return { matchCount: matches.length, opening: start ?? opening };
}
