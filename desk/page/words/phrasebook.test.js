import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { inPackage } from '../../../server/cli/options.js';
import { publish, shippedMatch } from '../../../server/test/matchFiles.js';
import { spanish } from './spanish.js';
import { spanishFaults } from './spanishFaults.js';

const { translate } = spanish.faults;

test('a fault is worded in Spanish, and what was typed stays as it is', () => {
  assert.equal(
    translate('line 4: events #1: put a comma between “team: is missing” and “$&%”. The goal still counts'),
    'línea 4: events #1: pon una coma entre “team: is missing” y “$&%”. El gol sí cuenta',
  );
  assert.equal(
    translate(
      'homePens: the score is 2–4, but the kicks make it 3–4; correct it, or delete homePens and awayPens',
    ),
    'homePens: el marcador es 2–4, pero los penales anotados dan 3–4; corrígelo, o borra homePens y awayPens',
  );
  assert.equal(translate('note: “must be” is unheard of'), 'note: “must be” is unheard of');
});

test('no slip in a match file is told in English', () => {
  const text = shippedMatch('m74');
  function faultsOf(typed) {
    try {
      return publish({ m74: typed }, { now: '2026-06-29T22:00Z' }).faults;
    } catch (error) {
      return error.faults.map((fault) => fault.join(': '));
    }
  }
  const slip = fc.tuple(fc.nat(text.length), fc.constantFrom(...' 19,:{}"#\n', ''));
  fc.assert(
    fc.property(slip, ([place, typed]) => {
      for (const fault of faultsOf(text.slice(0, place) + typed + text.slice(place + 1))) {
        const wording = translate(fault).replace(/“[^”]*”/g, '');
        assert.doesNotMatch(wording, /\b(is|the|must|and|has|with|not|of|it|line|write)\b/i);
      }
    }),
    { seed: 9, numRuns: 150 },
  );
});

test('every English phrase is one that the feed or the desk still says', () => {
  const source = ['server/content', 'desk/files']
    .flatMap((folder) =>
      readdirSync(inPackage(folder), { recursive: true }).map((file) => path.join(folder, file)),
    )
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .map((file) => readFileSync(inPackage(file), 'utf8'))
    .join('\n');
  const pieces = Object.keys(spanishFaults).flatMap((phrase) => phrase.split(/%|:$/));
  assert.deepEqual(
    pieces.filter((piece) => !source.includes(piece.trim())),
    [],
  );
});
