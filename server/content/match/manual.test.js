// The files that the manual shows.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { inPackage } from '../../cli/options.js';
import { publish, real, scoreOf } from '../../test/matchFiles.js';

const manual = readFileSync(inPackage('docs/matches.md'), 'utf8');
const examples = (language) =>
  [...manual.matchAll(new RegExp(`^\`\`\`${language}\\n([^]*?)^\`\`\``, 'gm'))].map(([, text]) => text);

test('the manual’s match stands at 1–1, and its storm stops it in the 60th minute', () => {
  const [file, storm] = examples('yaml');
  const { edition, faults } = publish({ m50: storm + file }, { now: '2026-06-25T00:00Z' });
  const { match } = edition.match('m50');
  assert.deepEqual([faults, scoreOf(match), match.interruption, match.minute], [[], '1–1', 'SUSPENDED', 60]);
});

test('the manual’s JSON file is a live match between the teams of its slots', () => {
  const among = real.matches.filter(({ stage }) => stage === 'GROUP');
  const [m74] = examples('json');
  const { edition, faults } = publish({ m74 }, { among, ending: '.json', now: '2026-06-29T21:17Z' });
  const { match } = edition.match('m74');
  assert.deepEqual([faults, match.awayTeamId, scoreOf(match), match.addedMinute], [[], 'par', '0–1', 2]);
});
