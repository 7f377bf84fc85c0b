// The browser's storage. Where it is switched off or full, the desk works without it.
const PREFIX = 'desk.';

function attempt(act) {
  try {
    return act(localStorage);
  } catch {
    return undefined;
  }
}

export const keep = (key, value) =>
  attempt((storage) => storage.setItem(PREFIX + key, JSON.stringify(value)));

export const forget = (key) => attempt((storage) => storage.removeItem(PREFIX + key));

export const keptUnder = (prefix) =>
  attempt((storage) =>
    Object.keys(storage)
      .filter((key) => key.startsWith(PREFIX + prefix))
      .map((key) => JSON.parse(storage.getItem(key))),
  ) ?? [];
