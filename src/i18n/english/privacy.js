export const privacy = {
  privacy: {
    policyHint: 'Read all of it in your browser',
    stored: 'Stored on this phone',
    kinds: {
      poolName: 'Your pool name',
      playerId: 'Your player id',
      predictions: 'Predictions',
      drafts: 'Unsaved predictions',
      players: 'Other players',
      favourites: 'Favourite teams',
      followed: 'Followed matches',
      reminders: 'Scheduled reminders',
      matches: 'Matches',
      articles: 'Articles',
      pages: 'Other pages',
      images: 'Images',
      files: 'Temporary files',
    },
    alsoStored:
      'Also your settings, the picks that you last sent, which predictions and players you removed, and the time of the last update.',
    address: 'The one address the app talks to',
    requests: 'Requests since launch: {{count}}',
    moreRequests: 'Show earlier requests',
    requestsDetail: 'The latest 500 are listed. The list is kept in memory only.',
    erase: 'Erase everything on this phone',
    eraseConfirm: 'Erase',
    eraseBody:
      'This deletes your predictions, your pool name and player id, the other players, your settings and reminders, and all saved pages, images and temporary files. It cannot be undone.',
    erased: 'Everything was erased.',
    eraseFailed: 'Some things could not be erased. Try again.',
  },
};
