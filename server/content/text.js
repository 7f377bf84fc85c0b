// From a file's bytes to its text.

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

function textOf(bytes) {
  try {
    return utf8.decode(bytes).replace(/\r\n?/g, '\n').normalize();
  } catch {
    throw ContentError.of('encoding', 'is not UTF-8; save the file as UTF-8');
  }
}

// A line of ======= alone is not one: in Markdown it underlines a heading.
const CONFLICT_MARKER = /^(<{7}|\|{7}|>{7})( |$)/m;

export function decode(bytes) {
  const text = textOf(bytes);
  const marker = CONFLICT_MARKER.exec(text);
  if (!marker) return text;
  throw ContentError.of(
    `line ${text.slice(0, marker.index).split('\n').length}`,
    'two versions were merged here; keep one, and delete the lines of <<<<<<<, ======= and >>>>>>>',
  );
}

export function splitFrontMatter(text) {
  const [head, frontMatter] = /^(\s*---[ \t]*\n[^]*?)^---[ \t]*$/my.exec(text) ?? [];
  if (!head) throw ContentError.of('front matter', 'must open the file, between two lines of ---');
  return { frontMatter, body: text.slice(head.length).trim() };
}
