/* global SHELL */
// Keeps the web build's own files, and nothing from the feed. The build puts `SHELL = {name, files}` above this.

self.addEventListener('install', (event) => {
  const requests = SHELL.files.map((file) => new Request(file, { credentials: 'omit', redirect: 'error' }));
  event.waitUntil(
    caches
      .open(SHELL.name)
      .then((cache) => cache.addAll(requests))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const dropOlderBuilds = (names) =>
    Promise.all(names.filter((name) => name !== SHELL.name).map((name) => caches.delete(name)));
  // Until the worker has the page, the browser asks the server for the icon at each change of screen.
  event.waitUntil(Promise.all([caches.keys().then(dropOlderBuilds), self.clients.claim()]));
});

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  const file = pathname.startsWith('/app/') ? '/' : pathname;
  if (!SHELL.files.includes(file)) return;
  event.respondWith(caches.match(file, { ignoreVary: true }).then((kept) => kept ?? fetch(event.request)));
});
