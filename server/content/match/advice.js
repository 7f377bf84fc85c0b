import { FENCE } from '../text.js';

const count = (text, pattern) => text.match(pattern)?.length ?? 0;

/** The likely cause of a line that YAML refuses. */
export function adviceFor(source) {
  const text = source.replace(/(^|\s)#.*/g, '');
  const [, glued, value] = /(?:^|[\s{,])([a-z_]+):([^\s,}]+)/i.exec(text) ?? [];
  const [, runOn, next] = /(\w+: +[^\s,:{}]+) +(\w+):/.exec(text) ?? [];
  if (FENCE.test(text)) return { code: 'codeFence' };
  if (glued) return { code: 'noSpaceAfterColon', values: { example: `${glued}: ${value.slice(0, 30)}` } };
  if (count(text, /[{[]/g) > count(text, /[}\]]/g)) return { code: 'unclosedBracket' };
  if (count(text, /[{[]/g) < count(text, /[}\]]/g)) return { code: 'unopenedBracket' };
  if (runOn && text.includes('{')) return { code: 'noComma', values: { before: runOn, after: next } };
  if (count(text, /"/g) % 2 === 1) return { code: 'unclosedQuote' };
  if (/^[\s-]*\{|\bteam:/.test(text)) return { code: 'notAnEntry' };
  return { code: /^[\s-]*\w+: +\S/.test(text) ? 'needsQuotes' : 'notAField' };
}
