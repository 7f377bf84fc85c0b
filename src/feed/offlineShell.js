/** A phone build is installed, so it already opens with no connection. */
export function keepAppForOffline() {}
