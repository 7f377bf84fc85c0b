// Changes one value in a YAML or JSON text, and leaves every other byte as it was typed.
// Printing the parsed document again would restyle the file, and lose the lines that cannot be read.
import { CST, Lexer } from 'yaml';
import { simplified } from '../../server/content/fields.js';
import { isCollection, JSON_NOTATION, YAML } from './render.js';

const LEXER_MARKS = [CST.DOCUMENT, CST.FLOW_END, CST.SCALAR];

const nested = ([step, ...rest], value) => {
  if (step === undefined) return value;
  return typeof step === 'number' ? [nested(rest, value)] : { [step]: nested(rest, value) };
};

// A child is a mapping's field, which has a `node`, or a list's item, which is one.
const childrenOf = (node) => node.fields ?? node.items ?? [];

function childOf({ items, fields }, step) {
  if (items) return items[step];
  const named = fields.filter(({ name = '' }) => simplified(name) === simplified(String(step)));
  return named.findLast(({ node }) => node.value !== '') ?? named[0];
}

function commentsBetween(text, from, to) {
  if (!text.slice(from, to).includes('#')) return [];
  const comments = [];
  let offset = 0;
  for (const token of new Lexer().lex(text)) {
    if (token.startsWith('#') && offset >= from && offset < to) comments.push(token);
    if (!LEXER_MARKS.includes(token)) offset += token.length;
  }
  return comments;
}

/** `root` is the text's outline, as the feed's reader makes it. Each method gives the new text. */
export function splicer(text, root, { isJson }) {
  const write = isJson ? JSON_NOTATION : YAML;

  const lineStart = (offset) => text.slice(0, offset).lastIndexOf('\n') + 1;
  const lineEnd = (offset) => `${text}\n`.indexOf('\n', offset);
  const indentAt = (offset) => text.slice(lineStart(offset), offset).replace(/\S/g, ' ');
  const afterColon = ({ start, name }) => text.indexOf(':', start + name.length) + 1;
  const put = (offset, addition) => text.slice(0, offset) + addition + text.slice(offset);

  function startOf(child, collection) {
    if (child.node || collection.isFlow) return child.start;
    const before = text.slice(0, child.start).trimEnd();
    return before.endsWith('-') ? before.length - 1 : child.start;
  }

  // A block's own span takes in the comments and blank lines after it.
  function endOf(child) {
    const { node } = child;
    if (node) return node.source === '' ? afterColon(child) : endOf(node);
    if (!child.isFlow && childrenOf(child).length > 0) return endOf(childrenOf(child).at(-1));
    return text.slice(0, child.end).trimEnd().length;
  }

  /** The comments of what is cut out stay, each on a line of its own, as do `linesBelow`. */
  function replace(from, to, replacement, linesBelow = []) {
    const line = text.slice(lineStart(from), from) + replacement + text.slice(to, lineEnd(to));
    const lines = [...(line.trim() ? [line] : []), ...commentsBetween(text, from, to), ...linesBelow];
    const rest = lineEnd(to) < text.length ? [text.slice(lineEnd(to) + 1)] : [];
    return text.slice(0, lineStart(from)) + [...lines, ...rest].join('\n');
  }

  // A top-level list has one entry to a line, so that a later slip stays in its line.
  const isBlock = (collection, value) => collection === root && !root.isFlow && isCollection(value);
  const blockLines = (value) =>
    write.itemsOf(value).map((item) => `${indentAt(root.start)}  ${Array.isArray(value) ? '- ' : ''}${item}`);

  const fieldLines = (collection, name, value) =>
    isBlock(collection, value) ? [`${write.key(name)}:`, ...blockLines(value)] : [write.pair(name, value)];

  function addToFlow(collection, index, item) {
    const children = childrenOf(collection);
    if (children.length === 0) return put(collection.start + 1, item);
    const { start } = children[index] ?? children.at(-1);
    const isOnOwnLine = !text.slice(lineStart(start), start).trim();
    const separator = isOnOwnLine ? `,\n${indentAt(start)}` : ', ';
    return index < children.length
      ? put(start, item + separator)
      : put(endOf(children.at(-1)), separator + item);
  }

  function addToBlock(collection, index, lines) {
    const children = childrenOf(collection);
    const first = startOf(children[0], collection);
    const addition = indentAt(first) + lines.join('\n');
    if (index === 0) return put(lineStart(first), `${addition}\n`);
    return put(lineEnd(endOf(children[index - 1])), `\n${addition}`);
  }

  function addItem(list, place, value) {
    const index = Math.min(place, list.items.length);
    const item = write.inline(value);
    return list.isFlow ? addToFlow(list, index, item) : addToBlock(list, index, [`- ${item}`]);
  }

  function addField(mapping, name, value) {
    const { fields } = mapping;
    // The last line shows that the file is whole, so it stays last. Its new fields go under the status.
    const index =
      mapping === root
        ? Math.min(fields.indexOf(childOf(root, 'status')) + 1, fields.length - 1)
        : fields.length;
    const lines = fieldLines(mapping, name, value);
    return mapping.isFlow ? addToFlow(mapping, index, lines[0]) : addToBlock(mapping, index, lines);
  }

  function remove(collection, child) {
    if (!collection.isFlow) return replace(startOf(child, collection), endOf(child), '');
    const children = childrenOf(collection);
    const index = children.indexOf(child);
    const [before, after] = [children[index - 1], children[index + 1]];
    if (after) return replace(child.start, after.start, '');
    if (before) return replace(endOf(before), endOf(child), '');
    return replace(collection.start + 1, collection.end - 1, '');
  }

  function overwrite(collection, child, value) {
    if (!child.node) return replace(child.start, endOf(child), write.inline(value));
    const [first, ...below] = fieldLines(collection, child.name, value);
    return replace(child.start, endOf(child), first, below);
  }

  function change(collection, [step, ...rest], value, isInsertion) {
    const child = childOf(collection, step);
    if (!child || (isInsertion && rest.length === 0))
      return (collection.items ? addItem : addField)(collection, step, nested(rest, value));
    if (rest.length === 0 && value === undefined) return remove(collection, child);
    const inner = child.node ?? child;
    if (rest.length > 0 && childrenOf(inner).length > 0) return change(inner, rest, value, isInsertion);
    return overwrite(collection, child, nested(rest, value));
  }

  return {
    /** An undefined value removes what is there. */
    set: (path, value) => change(root, path, value, false),
    insert: (path, value) => change(root, path, value, true),
  };
}
