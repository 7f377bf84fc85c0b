// A typo in the line of a goal or a kick must not change the score, so such a line is read word by word.
import { isGoal } from '../../../contract/index.js';
import { ContentError } from '../text.js';
import { nameOf } from './readers.js';

/** The fields that the text names once, with a value that can be read. */
function legibleFields(node, path, shape) {
  const name = `\\b(?:${Object.keys(shape).join('|')})\\b`;
  // A value runs to the next comma, bracket or name, so that “GOAL anulado” is not taken for a goal.
  const pair = new RegExp(`(${name})["']?[ \\t]*[:=]?(.*?)(?=[,}\\n]|$|(?<![\\w-])${name})`, 'gi');
  const pairs = [...node.source.replace(/(^|\s)#.*/g, '').matchAll(pair)];
  const valuesOf = (wanted) =>
    pairs
      .filter(([, typed]) => typed.toLowerCase() === wanted)
      .map(([, , value]) => value.replace(/["';]/g, '').trim());

  if (valuesOf('team').length > 1 && valuesOf('type' in shape ? 'type' : 'scored').length > 1) {
    throw new ContentError({ line: node.line, field: nameOf(path), code: 'joinedEntries' });
  }
  return Object.fromEntries(
    Object.entries(shape).map(([wanted, schema]) => {
      const values = new Set(valuesOf(wanted).filter(Boolean));
      return [wanted, values.size === 1 ? schema.safeParse([...values][0]).data : undefined];
    }),
  );
}

export const rescueGoal = (shape) => (node, path) => {
  const event = legibleFields(node, path, shape);
  if (event.type && !isGoal(event)) return { outcome: 'lineLeftOut' };
  if (event.type && event.team) return { kept: event, outcome: 'goalCounts' };
  return { outcome: event.type ? 'goalMissing' : 'goalMayBeMissing' };
};

export const rescueKick = (shape) => (node, path) => {
  const kick = legibleFields(node, path, shape);
  return kick.team && kick.scored !== undefined
    ? { kept: kick, outcome: 'kickCounts' }
    : { outcome: 'kickMissing' };
};
