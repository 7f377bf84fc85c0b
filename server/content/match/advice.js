const count = (text, pattern) => text.match(pattern)?.length ?? 0;

/** What is wrong with text that YAML refuses, in an editor's words. */
export function adviceFor(source) {
  const text = source.replace(/(^|\s)#.*/g, '');
  const [, glued, value] = /(?:^|[\s{,])([a-z_]+):([^\s,}]+)/i.exec(text) ?? [];
  const [, runOn, next] = /(\w+: +[^\s,:{}]+) +(\w+):/.exec(text) ?? [];
  if (glued) return `put a space after the colon, as in “${glued}: ${value.slice(0, 30)}”`;
  if (count(text, /[{[]/g) > count(text, /[}\]]/g)) return 'a { or [ is opened and never closed';
  if (count(text, /[{[]/g) < count(text, /[}\]]/g)) return 'a } or ] is closed and was never opened';
  if (runOn && text.includes('{')) return `put a comma between “${runOn}” and “${next}”`;
  if (count(text, /"/g) % 2 === 1) return 'a quotation mark is opened and never closed';
  if (/^[\s-]*\{|\bteam:/.test(text)) return 'write it as { name: value, name: value }';
  if (/^[\s-]*\w+: +\S/.test(text)) return 'put quotes around a value that holds “: ” or starts with a sign';
  return 'write it as “name: value”';
}
