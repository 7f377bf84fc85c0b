import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { patchBetween, patched } from './patches.js';

const value = fc.option(fc.oneof(fc.nat(3), fc.constantFrom('', 'a'), fc.boolean()));
const record = (fields) => fc.record(fields, { requiredKeys: [], noNullPrototype: true });
const event = record({ id: value, minute: value });
const detail = record({ match: record({ status: value, minute: value }), events: fc.array(event) });

const withoutNulls = (document) => JSON.parse(JSON.stringify(document, (key, field) => field ?? undefined));

test('a patch turns one document into the other, and changes nothing in place', () => {
  const holds = (before, after) => {
    const original = structuredClone(before);
    const patch = JSON.parse(JSON.stringify(patchBetween(before, after) ?? {}));
    assert.deepEqual(withoutNulls(patched(before, patch)), withoutNulls(after));
    assert.deepEqual(before, original);
  };
  fc.assert(fc.property(detail, detail, holds), { seed: 2026, numRuns: 500 });
});

test('a new event costs that event alone', () => {
  const events = [{ id: 'a' }, { id: 'b' }];
  assert.deepEqual(patchBetween({ events }, { events: [...events, { id: 'c' }] }), {
    events: { 2: { id: 'c' } },
  });
});
