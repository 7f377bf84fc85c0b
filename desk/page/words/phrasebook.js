// The feed words its faults in English. A phrasebook gives the same lines in the editor's language.

const QUOTATION = '“[^”]*”';
const BLANK = String.raw`(${QUOTATION}|[\w/.:+–-]*\w)`;

const escaped = (text) => text.replace(/[.?+(){}[\]*|]/g, '\\$&');
const patternOf = (phrase) => `(?<!\\w)${escaped(phrase).replaceAll('%', BLANK)}(?!\\w)`;

/**
 * `phrases` maps English to its translation. Each `%` stands for a quotation, a number or a code, which is
 * carried over in the same order. What someone typed is quoted, and stays as it is; so does an unknown phrase.
 */
export function translatorFor(phrases) {
  const known = Object.keys(phrases).sort((a, b) => b.length - a.length);
  const anyPhrase = new RegExp([...known.map(patternOf), QUOTATION].join('|'), 'g');
  const wholes = known.map((phrase) => [new RegExp(`^${patternOf(phrase)}$`), phrases[phrase]]);

  return (line) =>
    line.replace(anyPhrase, (found) => {
      const [pattern, translation] = wholes.find(([whole]) => whole.test(found)) ?? [];
      const blanks = pattern?.exec(found).slice(1);
      return translation?.replaceAll('%', () => blanks.shift()) ?? found;
    });
}
