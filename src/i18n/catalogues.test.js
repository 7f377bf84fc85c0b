import { readdirSync, readFileSync } from 'node:fs';
import { english } from './english';
import { translatorFor } from './instance';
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

test('a count takes its language’s plural, with no plural rules in the engine', () => {
  const days = (language) => [1, 2, 1].map((count) => translatorFor(language)('ago.days', { count }));
  expect(days('en')).toEqual(['1 day ago', '2 days ago', '1 day ago']);
  expect(days('es')).toEqual(['Hace 1 día', 'Hace 2 días', 'Hace 1 día']);
  expect(new Intl.PluralRules('es').select(1_000_000)).toBe('many');
});

test('a value is shown as it is, whatever marks it holds', () => {
  const t = translatorFor('en');
  for (const when of ['<b>$& “x”</b>', '{{when}}', '$t(common.back)'])
    expect(t('feed.offline', { when })).toBe(`Offline – updated ${when}`);
});
