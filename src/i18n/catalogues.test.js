import { readdirSync, readFileSync } from 'node:fs';
import { english } from './english';
import { i18n, translatorFor } from './instance';
import { spanish } from './spanish';

const flatten = (catalogue, prefix = '') =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholders = (catalogue) =>
  Object.fromEntries(flatten(catalogue).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]));

test('Spanish and English have the same keys with the same placeholders', () => {
  expect(placeholders(spanish)).toStrictEqual(placeholders(english));
});

test('every key and refusal that the code names is in the catalogues', () => {
  const files = readdirSync('src', { recursive: true }).filter((file) => /(?<!\.test)\.js$/.test(file));
  const code = files.map((file) => readFileSync(`src/${file}`, 'utf8')).join('\n');
  const sections = Object.keys(english).join('|');
  const named = [
    ...[...code.matchAll(new RegExp(`'((?:${sections})\\.[\\w.]*\\w)'`, 'g'))].map(([, key]) => key),
    ...[...code.matchAll(/(?:PoolError|refusing|refusingAs)\('(\w+)'/g)].map(
      ([, reason]) => `pool.refusal.${reason}`,
    ),
  ];
  const keys = flatten(english).map(([key]) => key.replace(/_(one|other)$/, ''));
  expect(named.length).toBeGreaterThan(150);
  expect(named.filter((key) => !keys.includes(key))).toEqual([]);
});

test.each(['en', 'es'])('every text in %s reads as i18next itself would give it', (language) => {
  const [ours, theirs] = [translatorFor(language), i18n.getFixedT(language)];
  for (const [suffixed, marks = []] of [...Object.entries(placeholders(english)), ['no.such.key']]) {
    const key = suffixed.replace(/_(one|other)$/, '');
    const named = Object.fromEntries(marks.map((mark) => [mark.slice(2, -2), '<$& “text”>']));
    for (const count of [0, 1, 2])
      expect(ours(key, { ...named, count })).toBe(theirs(key, { ...named, count }));
    expect(ours(key)).toBe(theirs(key));
  }
});
