const hashed = (text, multiplier) =>
  [...text].reduce((hash, character) => {
    const mixed = Math.imul(hash ^ character.codePointAt(0), multiplier);
    return (mixed ^ (mixed >>> 15)) >>> 0;
  }, text.length);

/** Sixteen hexadecimal digits that stand for a text in a file's name, whatever it holds and however long it is. */
export const plainName = (text) =>
  [0x9e3779b1, 0x85ebca77]
    .map((multiplier) => hashed(text, multiplier).toString(16).padStart(8, '0'))
    .join('');
