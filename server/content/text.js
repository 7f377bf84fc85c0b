// From a file's bytes to its text.
import { describeFault } from '../../contract/faults/index.js';

/** A file that cannot be used, with its `faults`. */
export class ContentError extends Error {
  constructor(...faults) {
    super(faults.map((fault) => describeFault(fault)).join('; '));
    this.faults = faults;
  }
}

const utf8 = new TextDecoder('utf-8', { fatal: true });

function textOf(bytes) {
  try {
    return utf8.decode(bytes).replace(/\r\n?/g, '\n').normalize();
  } catch {
    throw new ContentError({ part: 'encoding', code: 'notUtf8' });
  }
}

// A line of ======= alone is not one: in Markdown it underlines a heading.
const CONFLICT_MARKER = /^(<{7}|\|{7}|>{7})( |$)/m;

// Text copied from a chat or a manual can bring the Markdown fence that was around it.
const FENCED = /^(\s*)(`{3,}|~{3,})[\w ]*(\n[^]*\n)\2\s*$/;
export const FENCE = /^ *(```|~~~)/m;

const lineAt = (text, offset) => text.slice(0, offset).split('\n').length;

export function decode(bytes) {
  const text = textOf(bytes).replace(FENCED, '$1$3');
  const marker = CONFLICT_MARKER.exec(text);
  if (marker) throw new ContentError({ line: lineAt(text, marker.index), code: 'conflictMarkers' });
  return text;
}

export function splitFrontMatter(text) {
  const [head, frontMatter] = /^(\s*---[ \t]*\n[^]*?)^---[ \t]*$/my.exec(text) ?? [];
  if (head) return { frontMatter, body: text.slice(head.length).trim() };
  if (!text.trim()) throw new ContentError({ part: 'file', code: 'empty' });
  const fence = FENCE.exec(text.split(/^title:/im)[0]);
  throw new ContentError(
    fence
      ? { line: lineAt(text, fence.index), code: 'codeFence' }
      : { part: 'frontMatter', code: 'noFrontMatter' },
  );
}
