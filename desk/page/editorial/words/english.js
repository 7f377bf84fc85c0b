export const english = {
  menu: 'What do you want to publish?',
  unfinished: 'Unfinished',
  back: 'Back',
  loading: 'Loading…',
  search: 'Search',
  nothingFound: 'Nothing matches. Try another word.',
  searchForMore: 'Search to find older ones.',
  savedBy: (editor) => `saved by ${editor}`,
  sample: 'sample',
  hasFaults: 'Has something to mend',
  choose: 'Choose…',
  none: 'Not given',
  missing: 'This is needed.',
  save: 'Save',
  saving: 'Saving…',
  cancel: 'Cancel',

  discard: {
    offer: 'Discard changes',
    question: 'Discard what you typed? It cannot be brought back.',
    confirm: 'Yes, discard',
  },

  withdraw: {
    offer: 'Withdraw',
    question: 'Withdraw it? Readers will no longer see it.',
    confirm: 'Yes, withdraw',
  },

  receipts: {
    saved: (name) => `Published: ${name}`,
    held: (name, time) => `Scheduled for ${time}: ${name}`,
    withdrawn: (name) => `Withdrawn from the app: ${name}`,
  },

  notices: {
    notOpened: 'The desk is not answering. Try again in a moment.',
    alreadyWithdrawn: 'Someone else has withdrawn it.',
  },

  lostWithdrawal: 'Withdrawn, and back again',
  duplicate: (by) =>
    `Not saved: this seems to be published already (${by}). If yours is a different one, save again.`,

  refusals: {
    lostFirst: 'Not saved: first put back or leave out what was lost, above.',
    invalid: 'Not saved. Check what is marked.',
    changed: 'Not saved: someone else changed the same thing. Choose what stays, and save again.',
    changedBeforeWithdrawal: 'Not withdrawn: someone else has just changed it. Look it over first.',
    withdrawn: 'Not saved: someone else withdrew it. If you save again, it is published as new.',
    unreadable: 'The file cannot be read. Mend it by hand, or withdraw it and write it again.',
    unwritable: 'The file could not be written. Tell the technician: your text is still here.',
    tooLarge: 'Not saved: the text is too long.',
    squadChanged: 'That shirt is someone else’s by now. Choose again.',
    hasPlayed:
      'The one leaving has played in this shirt, and his matches would pass to the newcomer. Choose a free number.',
    away: 'The desk did not answer. Your text is still here: try again, and it will not appear twice.',
    locked: 'This address no longer opens the desk. Open your new link: your text will be waiting.',
    defect: 'The desk failed. Tell the technician: your text is still here.',
  },

  clash: {
    title: 'Someone else saved this',
    nothing: '(empty)',
    both: 'Keep both',
    theirs: 'Use theirs',
    mine: 'Use mine',
  },

  photo: {
    choose: 'Choose a photo',
    change: 'Change the photo',
    remove: 'Remove',
    sending: 'Sending the photo…',
    chosen: 'The chosen photo',
    notPhoto: 'That file is not a JPEG, PNG or WebP. Choose another.',
    tooLarge: 'The photo is over 20 MB. Choose a smaller one.',
    brokenPhoto: 'The photo is incomplete, or over 110 megapixels. Choose another.',
    notSent: 'The photo did not reach the desk. Choose it again.',
  },
  categories: ['Preview', 'Report', 'Analysis', 'Breaking'],

  options: {
    OUT: 'Out',
    DOUBTFUL: 'Doubtful',
    RUMOUR: 'Rumour',
    AGREED: 'Agreed',
    OFFICIAL: 'Official',
    GK: 'Goalkeeper',
    DF: 'Defender',
    MF: 'Midfielder',
    FW: 'Forward',
  },

  // A field is `[label, hint]`. These are shared by several forms.
  fields: {
    team: ['Team'],
    player: ['Player'],
    status: ['Status'],
    sample: ['This is a sample', 'The app marks it as a sample. Untick it once it is real.'],
  },

  kinds: {
    articles: {
      title: 'Articles',
      about: 'Previews, reports and their photos',
      one: 'Article',
      add: 'New article',
      empty: 'No articles yet. Write the first.',
      fields: {
        title: ['Headline'],
        body: ['Text', 'Leave a blank line between paragraphs. Type **like this** for bold.'],
        image: ['Photo', 'Optional. It is published without its location.'],
        category: ['Category'],
        author: ['Byline'],
        publishedAt: [
          'Time of publication',
          'Leave it empty to publish now. With a later time, it waits until then.',
        ],
        important: ['Important', 'Alerts the readers who asked for news.'],
      },
    },
    availability: {
      title: 'Absences',
      about: 'Injuries and doubts',
      one: 'Absence',
      add: 'New absence',
      empty: 'No absences entered. Bans for cards appear by themselves.',
      fields: {
        reason: ['Reason'],
        expectedReturnMatchId: ['Expected back', 'Optional. The note goes by itself when he plays again.'],
      },
    },
    transfers: {
      title: 'Transfers',
      about: 'Rumours, agreements and announcements',
      one: 'Transfer',
      add: 'New transfer',
      empty: 'No transfers yet. Enter the first.',
      fields: {
        playerId: ['Player', 'If he is not at the World Cup, just type his name.'],
        playerName: ['Player’s name'],
        fromClub: ['From club'],
        toClub: ['To club'],
        feeText: ['Fee', 'Optional. For example: 10 million euros.'],
        date: ['Date', 'Leave it empty for today’s.'],
      },
    },
    jackpot: {
      title: 'Jackpot',
      about: 'The pool’s prize and its rules',
      one: 'Jackpot',
      fields: {
        amount: ['Amount', 'For example: 1500 or 1500.50.'],
        currency: ['Currency', 'Three letters, such as USD or VES.'],
        howToEnter: ['How to enter', 'Optional.'],
        rules: ['Contest rules', 'Optional. The app stores require them if there is a prize.'],
      },
    },
    teams: {
      title: 'Squads',
      about: 'Replace a player',
      one: 'Replacement in a squad',
      fields: {
        player: ['Player leaving', 'If he has an absence, the note keeps his name.'],
        name: ['Newcomer’s name'],
        position: ['Position'],
        number: ['Shirt number', 'The same one, unless the one leaving has played: then a free one.'],
      },
    },
    publisher: {
      title: 'The newspaper',
      about: 'Its name, website and contact',
      one: 'The newspaper',
      fields: {
        name: ['Name'],
        website: ['Website', 'Optional. For example: example.com.'],
        contact: ['Contact', 'Optional. An email address or a phone number.'],
      },
    },
  },
};
