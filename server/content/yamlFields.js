// From the YAML of an editorial or team file to its checked fields, with its faults in an editor's words.
import { isScalar, LineCounter, parseDocument, visit } from 'yaml';
import { causeOf, isNull } from './fields.js';
import { ContentError, FENCE } from './text.js';

// The failsafe schema leaves every value as text, so that 1.500 arrives as it was typed.
const OPTIONS = { schema: 'failsafe', prettyErrors: false, logLevel: 'error' };

// A field that holds a sentence, whole on its line. Any sign may appear in one.
const SENTENCE =
  /^((title|reason|rules|how[ _-]?to[ _-]?enter|fee[ _-]?text|contact) *:[ \t]+)(\S.*?)[ \t]*$(?!\n+[ \t]+[^\s#])/gim;
const SIGNS = /^[^\p{L}\d]|:(\s|$)|\s#/u;
const OPEN_QUOTE = /^("[^"]*|'[^']*)$/;

const quoted = (value) => JSON.stringify(value);

/** Puts quotes around the sentences that YAML would refuse or cut, such as “[VIDEO] El # 10: golazo”. */
function quoteSentences(text, faults) {
  return text.replace(SENTENCE, (line, start, name, typed) => {
    if (!SIGNS.test(typed) || OPEN_QUOTE.test(typed) || /^#\s+\D/.test(typed)) return line;
    const { errors, warnings, contents } = parseDocument(`value: ${typed}`, OPTIONS);
    const node = contents.get('value', true);
    const isOneValue = errors.length + warnings.length === 0 && isScalar(node) && !node.anchor && !node.tag;
    if (!isOneValue) return start + quoted(typed);
    if (node.type !== 'PLAIN') return line;

    // After two spaces or a tab, a # is plainly a comment.
    const cut = typed.slice(node.value.length);
    if (/^ ?#(\S| \d+\b)/.test(cut)) return start + quoted(typed);
    if (cut.startsWith(' #')) {
      const values = { comment: cut.trim(), example: start + quoted(typed) };
      faults.push({ field: name, code: 'takenForComment', values });
    }
    return line;
  });
}

function syntaxCause({ code }, line) {
  const [, name, value = ''] = /^\s*(.*?):(?:\s+(.*?))?\s*$/.exec(line) ?? [];
  if (FENCE.test(line)) return { code: 'codeFence' };
  if (code === 'DUPLICATE_KEY') return { code: 'nameGivenTwice', values: { name } };
  if (code === 'MULTIPLE_DOCS') return { code: 'secondRecord' };
  if (/^ *\t/.test(line)) return { code: 'tabIndent' };
  if (name === undefined) return { code: 'notAField' };
  if (OPEN_QUOTE.test(value)) return { code: 'unclosedQuote' };
  if (SIGNS.test(value)) return { code: 'specialSign', values: { example: `${name}: ${quoted(value)}` } };
  return { code: 'wrongIndent' };
}

function parseYaml(text) {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { ...OPTIONS, lineCounter });
  function refuse(offset, cause) {
    const { line } = lineCounter.linePos(offset);
    throw new ContentError({ line, ...cause(text.split('\n')[line - 1]) });
  }

  const [error] = [...document.errors, ...document.warnings];
  // The parser notices an open quotation mark only at the end of the text.
  const openQuote = error && /: +("[^"\n]*|'[^'\n]*)$/m.exec(text);
  const offset = error && (FENCE.exec(text)?.index ?? Math.min(error.pos[0], openQuote?.index ?? Infinity));
  if (error) refuse(offset, (line) => syntaxCause(error, line));
  if (!document.contents) throw new ContentError({ part: 'file', code: 'empty' });
  visit(document, {
    Alias(key, alias) {
      if (!alias.resolve(document)) refuse(alias.range[0], (line) => syntaxCause({}, line));
    },
    Scalar(key, scalar) {
      const { type, comment, range } = scalar;
      if (key === 'value' && isNull(scalar)) scalar.value = '';
      // YAML would silently cut “Club #1” down to “Club”.
      if (type === 'PLAIN' && comment && /^ #\S/.test(text.slice(range[1], range[1] + 3))) {
        refuse(range[0], () => ({ code: 'startsComment' }));
      }
    },
  });
  return document;
}

const fieldName = (path) => path.map((step) => (typeof step === 'number' ? `#${step + 1}` : step)).join(' ');

const faultOf = (issue) => ({
  ...(issue.path.length > 0 ? { field: fieldName(issue.path) } : { part: 'file' }),
  ...causeOf(issue),
});

// YAML takes neither a no-break space, as pasted from a web page, nor a tab for a space.
const withPlainSpaces = (text) =>
  text.replaceAll('\u00A0', ' ').replace(/^\t+/gm, (tabs) => '    '.repeat(tabs.length));

/** The YAML `document`, with its values still text, and the `faults` that do not hold it back. */
export function readDocument(yaml) {
  const faults = [];
  return { document: parseYaml(quoteSentences(withPlainSpaces(yaml), faults)), faults };
}

export function readFields(yaml, schema) {
  const { document, faults } = readDocument(yaml);
  const { data, error } = schema.safeParse(document.toJS());
  if (error) throw new ContentError(...error.issues.map(faultOf));
  return { fields: data, faults };
}
