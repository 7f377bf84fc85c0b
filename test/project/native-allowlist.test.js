const assert = require('node:assert/strict');
const { test } = require('node:test');
const allowlist = require('./native-allowlist.json');
const { linkedPackages } = require('./native-libraries');
const { sortedSet } = require('./native-project');

test('every package with native code is allowlisted', () => {
  const linked = { ...linkedPackages('android'), ...linkedPackages('ios') };
  assert.deepEqual(sortedSet(Object.keys(linked)), sortedSet(Object.keys(allowlist.packages)));
});

test('every allowlist entry gives its reason', () => {
  const entries = Object.values(allowlist).flatMap(Object.entries);
  assert.deepEqual(
    entries.filter(([, reason]) => !/\w.*\.$/.test(reason)),
    [],
  );
});
