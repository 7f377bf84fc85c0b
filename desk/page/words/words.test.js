import assert from 'node:assert/strict';
import { test } from 'node:test';
import { english } from './english.js';
import { spanish } from './spanish.js';

const shapeOf = (words) =>
  typeof words === 'object'
    ? Object.fromEntries(Object.entries(words).map(([key, inner]) => [key, shapeOf(inner)]))
    : typeof words;

test('Spanish and English have the same phrases', () => {
  assert.deepEqual(shapeOf({ ...spanish, teams: '' }), shapeOf({ ...english, teams: '' }));
});
