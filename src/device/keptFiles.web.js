// The browser's twin of keptFiles.js: blobs in IndexedDB, which unlike the Cache API needs no HTTPS.
import { withTimeLimit } from './timeLimit';

const STORE = 'files';

const resultOf = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

let database;

function openDatabase() {
  const request = indexedDB.open('kept', 1);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE, { keyPath: ['folder', 'name'] });
  return resultOf(request);
}

async function runTransaction(mode, ask) {
  const transaction = (await (database ??= openDatabase())).transaction(STORE, mode);
  const request = ask(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

/** Resolves to the result of `ask(store)` once it is on the disk. */
const transact = (mode, ask) => withTimeLimit(runTransaction(mode, ask));

export function keptFolder(folder) {
  // A blob is only a handle: its bytes stay on the disk until something reads them.
  const blobs = new Map();
  const uris = new Map();
  // In a key, an array sorts after every string.
  const wholeFolder = () => IDBKeyRange.bound([folder], [folder, []]);

  return {
    async names() {
      const files = await transact('readonly', (store) => store.getAll(wholeFolder()));
      files.forEach(({ name, blob }) => blobs.set(name, blob));
      return files.map(({ name }) => name);
    },

    uriOf(name) {
      if (!uris.has(name)) uris.set(name, URL.createObjectURL(blobs.get(name)));
      return uris.get(name);
    },

    readText: async (name) => withTimeLimit(blobs.get(name).text()),

    async write(name, content, type) {
      const blob = new Blob([content], { type });
      blobs.set(name, blob);
      await transact('readwrite', (store) => store.put({ folder, name, blob })).catch(() => {
        // A private window may store no blob, and then has it for as long as the page is open.
      });
    },

    async remove(name) {
      URL.revokeObjectURL(uris.get(name));
      uris.delete(name);
      blobs.delete(name);
      await transact('readwrite', (store) => store.delete([folder, name]));
    },

    erase: () => transact('readwrite', (store) => store.delete(wholeFolder())),
  };
}
