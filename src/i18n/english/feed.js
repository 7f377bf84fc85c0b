export const feed = {
  feed: {
    refresh: 'Refresh',
    replay: 'Replay',
    loading: 'Loading',
    offline: 'Offline – updated {{when}}',
    stale: 'Could not refresh – updated {{when}}',
    updating: 'Updating – scores as of {{when}}',
    recovered: 'The saved scores and news were damaged, and are being downloaded again.',
    crashed: { title: 'Something went wrong', body: 'Your predictions and settings are safe.' },
    unreachable: {
      title: 'No connection',
      body: 'This has not been downloaded yet. Check your connection and try again.',
    },
    down: {
      title: 'The newspaper is not answering',
      body: 'This has not been downloaded yet. Try again in a moment.',
    },
    refused: { title: 'Not available', body: 'The newspaper’s feed does not have this at the moment.' },
    toast: {
      unreachable: 'Could not refresh. Check your connection.',
      down: 'Could not refresh. The newspaper is not answering.',
      refused: 'Could not refresh. The feed turned the request down.',
    },
  },
};
