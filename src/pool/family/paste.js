import { PoolError } from '../PoolError';
import { END_MARK, readCode, START_MARK } from './code';

export const MAX_PASTE_BYTES = 200_000;

// A chat may break a line anywhere, and begin the next with a quote mark, or with a sender and a time.
const LINE_HEAD = /[\r\n].*[:\]]/g;
const NOT_CODE = /[^0-9A-Za-z]/g;

const loosely = (mark) => [...mark].join('[^0-9A-Za-z]*');
const MARKS = new RegExp(`(${loosely(START_MARK)})|${loosely(END_MARK)}`, 'g');

const isTooLarge = (text) =>
  text.length > MAX_PASTE_BYTES || new TextEncoder().encode(text).length > MAX_PASTE_BYTES;

/**
 * The messages in a piece of chat, and the `faults` of those that cannot be read: each `{fault, name, position}`,
 * counting from 1.
 */
export function readPaste(text) {
  if (isTooLarge(text)) throw new PoolError('pasteTooLarge');
  const marks = [...text.matchAll(MARKS)].map(({ 0: mark, 1: start, index }) => ({
    isStart: Boolean(start),
    from: index,
    to: index + mark.length,
  }));
  const found = marks.flatMap((mark, index) => {
    if (!mark.isStart) return marks[index - 1]?.isStart ? [] : [{ fault: 'cut', name: '' }];
    const next = marks[index + 1];
    const code = text.slice(mark.to, next?.from).replace(LINE_HEAD, '').replace(NOT_CODE, '');
    return [readCode(code, next?.isStart === false)];
  });
  if (found.length === 0) throw new PoolError('pasteEmpty');
  return {
    messages: found.flatMap(({ message }) => message ?? []),
    faults: found.flatMap((one, index) => (one.fault ? { ...one, position: index + 1 } : [])),
  };
}
