// Numbers and text as letters and digits, the only characters that every chat leaves alone.

// Q is left out, so that the marks around a code cannot occur inside it.
const DIGITS = '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPRSTUVWXYZ';
export const BASE = DIGITS.length;

const WORD_END = 'Z';
const ESCAPE = 'Y';

export function writeNumber(number, width) {
  let text = '';
  for (let rest = number; text.length < width; rest = Math.floor(rest / BASE))
    text = DIGITS[rest % BASE] + text;
  return text;
}

/** Any text: plain characters as themselves, and each other UTF-16 unit as an escape and three digits. */
export const writeWord = (text) =>
  text.replace(/[^0-9a-zA-PR-X]/g, (unit) => ESCAPE + writeNumber(unit.charCodeAt(0), 3)) + WORD_END;

/** FNV-1a in 32 bits, which any one changed character changes. */
export function checksumOf(text) {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return writeNumber(hash >>> 0, 6);
}

/** Reads `text` from its start. Each read throws if the text does not hold what is asked for. */
export function createReader(text) {
  let at = 0;

  function take(length) {
    if (at + length > text.length) throw new RangeError('The code ends too soon');
    at += length;
    return text.slice(at - length, at);
  }

  const number = (width) => [...take(width)].reduce((sum, digit) => sum * BASE + DIGITS.indexOf(digit), 0);

  function word() {
    let read = '';
    for (let next = take(1); next !== WORD_END; next = take(1)) {
      read += next === ESCAPE ? String.fromCharCode(number(3)) : next;
    }
    return read;
  }

  return { take, number, word, isAtEnd: () => at === text.length };
}
