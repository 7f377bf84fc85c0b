import { SECOND } from '../time';

const LONGEST_WAIT = 10 * SECOND;

/** Fails a read or write that the system never answers, so that nothing queued behind it waits for ever. */
export function withTimeLimit(operation) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The system did not answer')), LONGEST_WAIT);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
