// Caches the web build's own files, and nothing from the feed, and passes a tap on a notification to the app.
// The build puts `SHELL = {name, files}` above this.

function fileAt(address) {
  const { pathname } = new URL(address);
  return pathname.startsWith('/app/') ? '/' : pathname;
}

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
  const file = fileAt(event.request.url);
  if (!SHELL.files.includes(file)) return;
  event.respondWith(caches.match(file, { ignoreVary: true }).then((kept) => kept ?? fetch(event.request)));
});

// The screen to open in a page that is still starting.
let waitingTarget;

async function openInApp(target) {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const app = pages.find(({ url }) => fileAt(url) === '/');
  if (app) {
    app.postMessage(target);
    await app.focus();
  } else {
    waitingTarget = target;
    await self.clients.openWindow('/');
  }
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openInApp(event.notification.data));
});

// A page sends its one message when it is ready to open a screen.
self.addEventListener('message', ({ source }) => {
  if (waitingTarget) source.postMessage(waitingTarget);
  waitingTarget = undefined;
});
