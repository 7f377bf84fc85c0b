// A match file's text as a tree that knows its lines. Where YAML refuses the whole, it is given the file
// field by field and entry by entry, so that a typo affects only its own line.
//
// A node has `line`, `start`, `end` and `source`, and one of `value` (text), `items` (nodes),
// `fields` (`{ name, line, start, end, node }`) or `problem` (the code and values of why it cannot be read).
import { isAlias, isMap, isSeq, LineCounter, parseDocument } from 'yaml';
import { isNull } from '../fields.js';
import { ContentError } from '../text.js';
import { adviceFor } from './advice.js';
import {
  continuesField,
  endOf,
  holdsValue,
  isFiller,
  isList,
  isEventOrKick,
  linesOf,
  opensEntry,
  piecesOf,
  startOf,
  withDepths,
} from './lines.js';

const MOST_BROKEN_PIECES = 200;

function createReader(text, isJson) {
  const lineCounter = new LineCounter();
  const allLines = linesOf(text);
  for (const { start } of allLines) lineCounter.addNewLine(start);
  const lineAt = (offset) => lineCounter.linePos(offset).line;
  const span = (start, end) => ({ line: lineAt(start), start, end, source: text.slice(start, end) });
  let brokenPieces = 0;

  function nodeOf(parsed, offset, document) {
    const place = span(offset + parsed.range[0], offset + parsed.range[1]);
    const child = (inner) => (inner ? nodeOf(inner, offset, document) : { ...place, value: '' });
    const isFlow = Boolean(parsed.flow);
    if (isSeq(parsed)) return { ...place, isFlow, items: parsed.items.map(child) };
    if (isMap(parsed)) {
      const fields = parsed.items.map(({ key, value }) => {
        const { line, start, end, value: name } = child(key);
        const node = value ? child(value) : { ...span(start, end), value: '' };
        return { name: name ?? '', line, start, end: node.end, node };
      });
      return { ...place, isFlow, fields };
    }
    const { value, type } = (isAlias(parsed) ? parsed.resolve(document) : parsed) ?? {};
    if (value === undefined) return { ...place, problem: { code: 'unknownAlias' } };
    if (isNull({ type, value })) return { ...place, value: '' };
    // YAML takes the end of “El #10 marca” for a comment.
    const isCut = type === 'PLAIN' && /^ #(\S| \d)/.test(text.slice(place.end, place.end + 4));
    // Some programs write every number with a point.
    return {
      ...place,
      value: isJson && type === 'PLAIN' ? value.replace(/\.0+$/, '') : (value ?? ''),
      isCut,
    };
  }

  function parse(source, offset) {
    // The failsafe schema leaves every value as text, so that 45+2 and 4-4-2 arrive as they were typed.
    const options = { schema: 'failsafe', uniqueKeys: false, prettyErrors: false, logLevel: 'error' };
    const document = parseDocument(source, options);
    const [error] = [...document.errors, ...document.warnings];
    // YAML gives a line that starts with ? or : a meaning which nobody intends here.
    const position = error?.pos[0] ?? /(?<![^\n]) *[?:](\s|$)/.exec(source)?.index;
    if (position !== undefined) return { errorLine: lineAt(offset + position) };
    return { node: document.contents && nodeOf(document.contents, offset, document) };
  }

  /** The lines' node, if YAML takes them as they are. What lies between them is blanked, to keep the offsets. */
  function parseLines(lines) {
    const gapBefore = (index) => (index === 0 ? 0 : lines[index].start - endOf(lines[index - 1]));
    const source = lines.map((line, index) => '\n'.repeat(gapBefore(index)) + line.text).join('');
    const { node } = parse(source, lines[0].start);
    if (!node?.fields && (brokenPieces += 1) > MOST_BROKEN_PIECES) {
      throw new ContentError({ part: 'file', code: 'tooManyBrokenLines' });
    }
    return node;
  }

  function problemOf(lines) {
    const place = span(startOf(lines[0]), endOf(lines.at(-1)));
    if (place.end === text.length) {
      throw new ContentError({ line: lineAt(place.end), code: 'endsMidLine' });
    }
    return { ...place, problem: adviceFor(lines[0].text) };
  }

  function readField(lines) {
    const whole = !isEventOrKick(lines[0]) && parseLines(lines);
    if (whole?.fields) return whole.fields;

    const [head, ...rest] = lines;
    const [field] = (rest.length > 0 && !isEventOrKick(head) && parseLines([head])?.fields) || [];
    if (field?.node.value === '') {
      const node = readBlock(rest);
      return [{ ...field, end: node.end, node }];
    }
    const [own, others] = field || holdsValue(head) ? [[head], rest] : [lines, []];
    // Leaving these out could take every later goal with them.
    const stray = own.find(isEventOrKick);
    if (stray) throw new ContentError({ line: lineAt(stray.start), code: 'entryOutsideList' });
    return [field ?? brokenField(own), ...readFields(others)];
  }

  function brokenField(lines) {
    const node = problemOf(lines);
    return { name: /^\w+/.exec(node.source)?.[0], line: node.line, start: node.start, end: node.end, node };
  }

  const readFields = (lines) =>
    piecesOf(lines, (line) => line.depth <= lines[0].depth && !continuesField(line)).flatMap(readField);

  function readEntry([first, ...rest]) {
    const head = { ...first, text: first.text.replace(/^(\s*)-/, '$1 ') };
    const lines = [head, ...rest].filter((line) => !isFiller(line));
    if (lines.length === 0) return [];
    const whole = parseLines(lines);
    if (whole?.fields) return [whole];
    if (!opensEntry(lines[0]) && lines.length > 1) return [blockOf(lines, { fields: readFields(lines) })];
    if (lines.length === 1 || !lines[0].text.includes('}')) return [problemOf(lines)];
    return [...readEntry([first]), ...readEntry(lines.slice(1))];
  }

  const blockOf = (lines, parts) => ({
    ...span(startOf(lines[0]), endOf(lines.at(-1))),
    isFlow: false,
    ...parts,
  });

  function readBlock(lines) {
    if (!isList(lines)) return blockOf(lines, { fields: readFields(lines) });
    return blockOf(lines, { items: piecesOf(lines, opensEntry).flatMap(readEntry) });
  }

  function readPieces() {
    const lines = withDepths(allLines);
    return lines.length > 0 ? blockOf(lines, { fields: readFields(lines) }) : undefined;
  }

  return { readWhole: () => parse(text, 0), readPieces };
}

/** Throws a ContentError if the text is no group of fields, or if its typos cannot be kept to their lines. */
export function outlineOf(text, ending = '.yaml') {
  const isJson = ending.toLowerCase() === '.json';
  // Text pasted from a web page brings no-break spaces, which YAML does not take for spaces.
  const { readWhole, readPieces } = createReader(text.replaceAll('\u00A0', ' '), isJson);
  // JSON is YAML too. A program wrote it, so after a syntax error none of it is trusted.
  const { node, errorLine } = readWhole();
  const outline = errorLine && !isJson ? readPieces() : node;
  if (outline?.fields) return outline;
  if (errorLine) throw new ContentError({ line: errorLine, code: 'syntax' });
  throw new ContentError({ part: 'file', code: node ? 'notAGroup' : 'empty' });
}
