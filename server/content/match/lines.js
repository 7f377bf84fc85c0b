// The lines of a YAML file, and the shape that their indentation gives it.

export const isFiller = ({ text }) => /^\s*(#.*|---\s*)?$/.test(text);

/** A dash or a brace opens an entry, even behind a key that was hit by mistake. */
export const opensEntry = ({ text }) => /^\s*-|^\W*(\w\W*)?\{/.test(text);

/** Such a line is never dropped along with a broken line beside it. */
export const isEventOrKick = (line) =>
  opensEntry(line) && /\b(id|minute|type|team|scored)\b/i.test(line.text);

export const continuesField = (line) => isEventOrKick(line) || /^\s*[}\]],?\s*$/.test(line.text);

/** Whether a block holds entries rather than fields. */
export function isList(lines) {
  const outer = lines.filter(({ depth }) => depth <= lines[0].depth);
  const entries = outer.filter((line) => /^\s*(- +\w+:|-? *\{ *\w+:.*\})/.test(line.text));
  return lines.some(isEventOrKick) || entries.length * 2 > outer.length;
}

export const startOf = ({ start, text }) => start + text.search(/\S/);
export const endOf = ({ start, text }) => start + text.length;

const opensBlock = ({ text }) => /:\s*(#.*)?$/.test(text);
export const holdsValue = ({ text }) => /[:{] *[^\s#]/.test(text) && !/^\W*(events|shootout)/i.test(text);

/** Every line with its `start` in the text. A tab that indents is a space, so that offsets hold. */
export const linesOf = (text) =>
  [...text.matchAll(/(?<![^\n])[^\n]*/g)].map(({ 0: line, index: start }) => ({
    text: line.replace(/^\s+/, (gap) => ' '.repeat(gap.length)),
    start,
  }));

/**
 * The lines that say something, each with its `depth`. A line that has lost its indentation in the middle of
 * a block gets it back, so that it does not take the rest of the block with it.
 */
export function withDepths(allLines) {
  const lines = allLines.filter((line) => !isFiller(line));
  const depths = lines.map(({ text }) => text.search(/\S/));
  const open = new Set();
  return lines.map((line, index) => {
    const [before, own, after] = [-1, 0, 1].map((step) => depths[index + step]);
    const isMidBlock = open.has(after) || (after > before && opensBlock(lines[index - 1]));
    const depth =
      own < after && own <= before && isMidBlock && holdsValue(line) && !isEventOrKick(line) ? after : own;
    for (const level of open) if (level > depth) open.delete(level);
    open.add(depth);
    return { ...line, depth };
  });
}

/** Gathers lines into pieces, each beginning at a line for which `begins` holds. */
export function piecesOf(lines, begins) {
  const pieces = [];
  for (const line of lines) {
    if (pieces.length === 0 || begins(line)) pieces.push([line]);
    else pieces.at(-1).push(line);
  }
  return pieces;
}
