import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RULES } from '../../../editorial/rules.js';
import { FORMS } from '../forms.js';
import { english } from './english.js';
import { spanish } from './spanish.js';

const shapeOf = (words) =>
  typeof words === 'object'
    ? Object.entries(words).map(([key, inner]) => [key, shapeOf(inner)])
    : typeof words;

test('both languages have the same words, with a label for every field and option', () => {
  assert.deepEqual(shapeOf(english), shapeOf(spanish));
  for (const [kind, { fields }] of Object.entries(FORMS)) {
    for (const { name } of fields) {
      assert.ok(spanish.kinds[kind].fields[name] ?? spanish.fields[name], `${kind} ${name}`);
      for (const option of RULES[kind][name]?.options ?? []) assert.ok(spanish.options[option], option);
    }
  }
});
