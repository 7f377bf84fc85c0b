/** Lets the web build open with no connection. Browsers offer this over HTTPS and on localhost. */
export function keepAppForOffline() {
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {
    // Without the worker the app still runs; it only needs the network to open.
  });
}
