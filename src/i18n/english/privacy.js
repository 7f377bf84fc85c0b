export const privacy = {
  privacy: {
    promise: 'The app collects no user data and shares none with third parties.',
    detail:
      'There is no account, advertising or tracking. Your predictions, favourites and settings stay on this phone and out of its cloud backup. Your picks leave it only in a message or a backup that you send.',
    stored: 'Stored on this phone',
    counts: {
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
    alsoStored: 'Also your settings and the time of the last update.',
    address: 'The one address the app talks to',
    addressDetail:
      'The app only reads from it. Like any server, it sees your internet address and the page asked for while it answers, and it keeps no record of them.',
    stream: 'Everyone hears the same live scores',
    streamDetail:
      'One stream carries every match in play, so the server cannot tell which you watch. Only when it is unavailable does the app ask for the match that you have open.',
    requests: 'Requests since launch: {{count}}',
    requestsDetail: 'The latest 500 are listed. The list is kept in memory only.',
    erase: 'Erase everything on this phone',
    eraseConfirm: 'Erase',
    eraseBody:
      'This deletes your predictions, the other players, your settings and reminders, and all saved pages, images and temporary files. It cannot be undone.',
    erased: 'Everything was erased.',
    eraseFailed: 'Some things could not be erased. Try again.',
  },
};
