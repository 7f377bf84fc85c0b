// A match file while it is being changed. Values are text, and names match in any letter case, as for the feed.
import { isDeepStrictEqual } from 'node:util';
import { isBlank, simplified } from '../../server/content/fields.js';
import { outlineOf } from '../../server/content/match/index.js';
import { ContentError, decode } from '../../server/content/text.js';
import { Refusal } from '../refusal.js';
import { isCollection } from './render.js';
import { splicer } from './splice.js';

const BYTE_ORDER_MARK = '\uFEFF';

/** As text, and without the blank or empty fields that count as left out. */
function asTyped(value) {
  if (!isCollection(value)) return isBlank(value) ? undefined : String(value);
  if (Array.isArray(value)) return value.length > 0 ? value.map(asTyped) : undefined;
  const fields = Object.entries(value)
    .map(([name, inner]) => [name, asTyped(inner)])
    .filter(([, inner]) => inner !== undefined);
  return fields.length > 0 ? Object.fromEntries(fields) : undefined;
}

export const isSame = (a, b) => isDeepStrictEqual(asTyped(a), asTyped(b));

/** What cannot be read stands as its own text. */
function dataOf({ value, items, fields, source }) {
  if (!fields) return items?.map(dataOf) ?? value ?? source;
  const given = fields.filter(({ node }) => node.value !== '');
  return Object.fromEntries(given.map(({ name, node }) => [name ?? node.source, dataOf(node)]));
}

const keyIn = (data, step) => Object.keys(data).find((key) => simplified(key) === simplified(String(step)));

const valueAt = (data, path) =>
  path.reduce((inner, step) => (isCollection(inner) ? inner[keyIn(inner, step)] : undefined), data);

function changed(data, [step, ...rest], value, isInsertion) {
  if (step === undefined) return value;
  if (typeof step === 'string') {
    const fields = isCollection(data) ? data : {};
    const key = keyIn(fields, step) ?? step;
    return { ...fields, [key]: changed(valueAt(fields, [key]), rest, value, isInsertion) };
  }
  const list = Array.isArray(data) ? data : [];
  if (rest.length > 0) return list.with(step, changed(list[step], rest, value, isInsertion));
  return list.toSpliced(step, isInsertion ? 0 : 1, ...(value === undefined ? [] : [value]));
}

export function openDraft(original, ending) {
  let text, root, data;

  function load(newText) {
    root = outlineOf(newText, ending);
    text = newText;
    data = dataOf(root);
  }

  function apply(method, path, value) {
    const expected = changed(data, path, value, method === 'insert');
    try {
      load(splicer(text, root, { isJson: ending === '.json' })[method](path, value));
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
    }
    // YAML has rare forms, such as aliases, in which one change would be two.
    if (!isSame(data, expected))
      throw new Refusal('unreadable', { faults: [{ field: path[0], code: 'unusualLayout' }] });
  }

  const get = (path) => asTyped(valueAt(data, path));
  const lengthOf = (list) => get([list])?.length ?? 0;

  function withEmptiedParents(path) {
    const parent = path.slice(0, -1);
    const isOnlyChild = parent.length > 0 && Object.keys(get(parent)).length === 1;
    return isOnlyChild ? withEmptiedParents(parent) : path;
  }

  const originalText = decode(original);
  load(originalText);

  return {
    get,

    /** An undefined value removes what is there. */
    set(path, newValue) {
      const value = asTyped(newValue);
      if (!isSame(get(path), value))
        apply('set', value === undefined ? withEmptiedParents(path) : path, value);
    },

    insert(list, entry, place = Infinity) {
      apply('insert', [list, Math.min(place, lengthOf(list))], asTyped(entry));
    },

    bytes() {
      if (text === originalText) return original;
      const typed = original.toString();
      const start = typed.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK : '';
      return Buffer.from(start + text.replaceAll('\n', /\r\n?|\n/.exec(typed)?.[0] ?? '\n'));
    },
  };
}
