// From an outline to checked values. A reader is `(node, path, report)`: it gives what it can read, and calls
// `report(line, path, cause)` for the rest. One of the schemas in fields.js may stand for a reader.
import { causeOf, isBlank, simplified } from '../fields.js';
import { ContentError } from '../text.js';
import { adviceFor } from './advice.js';

export const nameOf = (path) => path.join(' ');

const isEmpty = (node) => node.value !== undefined && isBlank(node.value);

const plainOf = (node) => node.value ?? node.items?.map(plainOf) ?? {};

export function read(reader, node, path, report) {
  if (node.problem) return void report(node.line, path, node.problem);
  if (typeof reader === 'function') return reader(node, path, report);
  const { data, error } = reader.safeParse(plainOf(node));
  if (error) report(node.line, path, causeOf(error.issues[0]));
  return data;
}

/** Free text, which must not lose its end to a comment. */
export const freeText = (schema) => (node, path, report) =>
  node.isCut ? void report(node.line, path, { code: 'startsComment' }) : read(schema, node, path, report);

function unknownFieldCause({ name, node }, names) {
  if (node.problem) return node.problem;
  // Between { and }, YAML takes “minute:16” for a name with no value.
  if (name.includes(':') && isEmpty(node)) return adviceFor(name);
  if (/^\d+$/.test(name)) return { code: 'looseNumber' };
  return { code: 'unknownField', values: { names } };
}

/** Named fields, in any letter case. Each is read by itself, and an empty one counts as left out. */
export function group(shape) {
  const names = Object.keys(shape);
  const namesByKey = new Map(names.map((name) => [simplified(name), name]));
  return (node, path, report) => {
    if (!node.fields) return void report(node.line, path, { code: 'notAGroup' }, { stray: node });
    const values = {};
    const given = new Set();
    for (const field of node.fields) {
      const name = namesByKey.get(simplified(field.name ?? ''));
      if (!name) {
        const typed = field.name && !field.name.includes(':') ? [field.name.slice(0, 40)] : [];
        report(field.line, [...path, ...typed], unknownFieldCause(field, names), { stray: field.node });
      } else if (given.has(name) && !isEmpty(field.node)) {
        report(field.line, [...path, name], { code: 'givenTwice' });
        delete values[name];
      } else if (!isEmpty(field.node)) {
        given.add(name);
        const value = read(shape[name], field.node, [...path, name], report);
        if (value !== undefined) values[name] = value;
      }
    }
    return values;
  };
}

/** The same reader under each of several names. */
export const each = (names, reader) => group(Object.fromEntries(names.map((name) => [name, reader])));

/**
 * Fields that make sense only together: with a fault in one, all are left out. `rescue(node, path)` may give
 * `{ kept, outcome }` instead: what is published after all, and the outcome's code.
 */
export function entry(shape, required, rescue) {
  const readFields = group(shape);
  return (node, path, report) => {
    const faults = [];
    const values = read(readFields, node, path, (...fault) => faults.push(fault));
    const missing = required.find((name) => values?.[name] === undefined);
    if (missing) faults.push([node.line, [...path, missing], { code: 'missing' }]);
    if (faults.length === 0) return values;

    const { kept, outcome } = rescue?.(node, path) ?? {};
    const [line, where, cause] = faults[0];
    report(line, where, cause, { outcome });
    return kept;
  };
}

/** A list of entries, each with its place in the file's list as `entry`. */
export const entries = (readEntry, limit) => (node, path, report) => {
  if (!node.items) return void report(node.line, path, { code: 'notAList' });
  if (node.items.length > limit)
    throw new ContentError({ field: nameOf(path), code: 'tooManyEntries', values: { limit } });
  return node.items.flatMap((item, index) => {
    const values = isEmpty(item) ? undefined : readEntry(item, [...path, `#${index + 1}`], report);
    return values ? [{ ...values, entry: index }] : [];
  });
};
