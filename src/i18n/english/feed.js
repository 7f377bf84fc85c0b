export const feed = {
  feed: {
    refresh: 'Refresh',
    replay: 'Replay',
    loading: 'Loading',
    offline: 'Offline – updated {{when}}',
    stale: 'Could not refresh – updated {{when}}',
    unreachable: {
      title: 'No connection',
      body: 'This has not been downloaded yet. Check your connection and try again.',
    },
    refused: { title: 'Not available', body: 'The newspaper’s feed does not have this at the moment.' },
    toast: {
      unreachable: 'Could not refresh. Check your connection.',
      refused: 'Could not refresh. The feed turned the request down.',
    },
  },
};
