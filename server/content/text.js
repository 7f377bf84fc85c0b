// From a file's bytes to its checked fields.
import { LineCounter, parseDocument, visit } from 'yaml';

/** What is wrong with one file, as `[field, cause]` pairs. */
export class ContentError extends Error {
  constructor(faults) {
    super(faults.map((fault) => fault.join(': ')).join('; '));
    this.faults = faults;
  }

  static of(field, cause) {
    return new ContentError([[field, cause]]);
  }
}

const utf8 = new TextDecoder('utf-8', { fatal: true });

export function decode(bytes) {
  try {
    return utf8.decode(bytes).replace(/\r\n?/g, '\n').normalize();
  } catch {
    throw ContentError.of('encoding', 'is not UTF-8; save the file as UTF-8');
  }
}

export function splitFrontMatter(text) {
  const [head, frontMatter] = /^(\s*---[ \t]*\n[^]*?)^---[ \t]*$/my.exec(text) ?? [];
  if (!head) throw ContentError.of('front matter', 'must open the file, between two lines of ---');
  return { frontMatter, body: text.slice(head.length).trim() };
}

const YAML_ADVICE = {
  BLOCK_AS_IMPLICIT_KEY: 'check the indentation, and put quotes around a value that holds “: ”',
  MULTILINE_IMPLICIT_KEY: 'write each line as “name: value”, with a space after the colon',
  TAB_AS_INDENT: 'indent with spaces',
};

function parseYaml(text) {
  const lineCounter = new LineCounter();
  // The failsafe schema leaves every value as text, so that 1.500 and 4-4-2 arrive as they were typed.
  const document = parseDocument(text, {
    schema: 'failsafe',
    prettyErrors: false,
    lineCounter,
    logLevel: 'error',
  });
  const refusalAt = (offset, cause) => ContentError.of(`line ${lineCounter.linePos(offset).line}`, cause);
  const [error] = [...document.errors, ...document.warnings];
  if (error)
    throw refusalAt(error.pos[0], [error.message, YAML_ADVICE[error.code]].filter(Boolean).join('; '));
  if (!document.contents) throw ContentError.of('file', 'is empty');
  visit(document, {
    Scalar(key, { type, comment, range }) {
      // YAML would silently cut “El #10 marca” down to “El”.
      if (type === 'PLAIN' && comment && /^ #\S/.test(text.slice(range[1], range[1] + 3))) {
        throw refusalAt(range[0], '“ #” starts a comment; put quotes around a value that holds it');
      }
    },
  });
  return document.toJS();
}

const fieldName = (path) => path.map((step) => (typeof step === 'number' ? `#${step + 1}` : step)).join(' ');

export function readFields(yaml, schema) {
  // Text pasted from a web page brings no-break spaces, which YAML does not take for spaces.
  const { data, error } = schema.safeParse(parseYaml(yaml.replaceAll('\u00A0', ' ')));
  if (error)
    throw new ContentError(error.issues.map(({ path, message }) => [fieldName(path) || 'file', message]));
  return data;
}
