// From the YAML of an editorial or team file to its checked fields, with its faults in an editor's words.
import { isScalar, LineCounter, parseDocument, visit } from 'yaml';
import { isNull } from './fields.js';
import { ContentError } from './text.js';

// The failsafe schema leaves every value as text, so that 1.500 arrives as it was typed.
const OPTIONS = { schema: 'failsafe', prettyErrors: false, logLevel: 'error' };

// A field that holds a sentence, whole on its line. Any sign may appear in one.
const SENTENCE =
  /^((title|reason|rules|how[ _-]?to[ _-]?enter|fee[ _-]?text|contact) *:[ \t]+)(\S.*?)[ \t]*$(?!\n+[ \t]+[^\s#])/gim;
const SIGNS = /^[^\p{L}\d]|:(\s|$)|\s#/u;
const OPEN_QUOTE = /^("[^"]*|'[^']*)$/;

const quoted = (value) => JSON.stringify(value);

/** Puts quotes around the sentences that YAML would refuse or cut, such as “[VIDEO] El # 10: golazo”. */
function quoteSentences(text, slips) {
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
      slips.push([
        name,
        `“${cut.trim()}” is taken for a comment and left out; to show it, write ${start}${quoted(typed)}, or else put it on a line of its own`,
      ]);
    }
    return line;
  });
}

const addQuotes = (line) => {
  const [, name, value] = /^\s*([^:]+): +(.+)$/.exec(line) ?? [];
  return `put quotes around the value${name ? `: ${name}: ${quoted(value.trim())}` : ''}`;
};

function causeOf({ code }, line) {
  if (code === 'DUPLICATE_KEY') return `“${line.split(':')[0].trim()}” is given twice; keep one`;
  if (code === 'MULTIPLE_DOCS') return 'a line of --- starts a second record; give each its own file';
  if (/^ *\t/.test(line)) return 'is indented with a tab; indent with spaces';
  if (!/:(\s|$)/.test(line)) return 'write each line as “name: value”, with a space after the colon';
  const value = line.slice(line.search(/:(\s|$)/) + 1).trim();
  if (OPEN_QUOTE.test(value)) return 'a quotation mark is opened and not closed';
  if (SIGNS.test(value)) return `a sign here has a meaning of its own; ${addQuotes(line)}`;
  return 'this line or the next is indented wrongly; check the spaces at their starts';
}

function parseYaml(text) {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { ...OPTIONS, lineCounter });
  function refuse(offset, cause) {
    const { line } = lineCounter.linePos(offset);
    throw ContentError.of(`line ${line}`, cause(text.split('\n')[line - 1]));
  }

  const [error] = [...document.errors, ...document.warnings];
  // The parser notices an open quotation mark only at the end of the text.
  const openQuote = error && /: +("[^"\n]*|'[^'\n]*)$/m.exec(text);
  if (error) refuse(Math.min(error.pos[0], openQuote?.index ?? Infinity), (line) => causeOf(error, line));
  if (!document.contents) throw ContentError.of('file', 'is empty');
  visit(document, {
    Alias(key, alias) {
      if (!alias.resolve(document)) refuse(alias.range[0], (line) => causeOf({}, line));
    },
    Scalar(key, scalar) {
      const { type, comment, range } = scalar;
      if (key === 'value' && isNull(scalar)) scalar.value = '';
      // YAML would silently cut “Club #1” down to “Club”.
      if (type === 'PLAIN' && comment && /^ #\S/.test(text.slice(range[1], range[1] + 3))) {
        refuse(range[0], (line) => `“ #” starts a comment; ${addQuotes(line)}`);
      }
    },
  });
  return document.toJS();
}

const fieldName = (path) => path.map((step) => (typeof step === 'number' ? `#${step + 1}` : step)).join(' ');

/** The `fields`, and the `slips` that do not hold them back, as `[field, cause]`. */
export function readFields(yaml, schema) {
  const slips = [];
  // Text pasted from a web page brings no-break spaces, which YAML does not take for spaces.
  const { data, error } = schema.safeParse(parseYaml(quoteSentences(yaml.replaceAll('\u00A0', ' '), slips)));
  if (error)
    throw new ContentError(error.issues.map(({ path, message }) => [fieldName(path) || 'file', message]));
  return { fields: data, slips };
}
