import assert from 'node:assert/strict';
import { test } from 'node:test';
import { english } from './english.js';
import { describeFault } from './index.js';
import { spanish } from './spanish.js';

const valueNamesIn = (words) =>
  typeof words === 'string'
    ? [...new Set(words.match(/\{\{\w+\}\}/g))].sort()
    : Object.fromEntries(Object.entries(words).map(([key, inner]) => [key, valueNamesIn(inner)]));

test('both languages have the same codes, with the same values', () => {
  assert.deepEqual(valueNamesIn(spanish), valueNamesIn(english));
});

test('a fault names its file, line and field, and what someone typed stays as it is', () => {
  const fault = {
    file: 'matches/m1.yaml',
    line: 3,
    field: 'events #1 type',
    code: 'notOneOf',
    values: { typed: '{{words}} $& is missing', words: ['GOAL', 'RED'] },
    outcome: 'goalMayBeMissing',
  };
  assert.deepEqual(
    ['en', 'es'].map((language) => describeFault(fault, language)),
    [
      'matches/m1.yaml: line 3: events #1 type: “{{words}} $& is missing” must be one of GOAL, RED. IF THIS IS A GOAL, IT IS MISSING FROM THE SCORE',
      'matches/m1.yaml: línea 3: events #1 type: “{{words}} $& is missing” debe ser uno de GOAL, RED. SI ES UN GOL, FALTA EN EL MARCADOR',
    ],
  );
});
