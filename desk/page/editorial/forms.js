// The fields of each form. `control` names one in Field.js, and words/ has each field's label and hint.
// Which are required, and a choice's options, come from the desk: see desk/editorial/rules.js.

const sample = { name: 'sample', control: 'tick', isShown: ({ was }) => was.sample };

const team = (clears) => ({ name: 'team', control: 'team', alsoSets: () => clears });

export const FORMS = {
  articles: {
    hasList: true,
    defaults: ({ editor }) => ({ author: editor }),
    fields: [
      { name: 'title', control: 'sentence' },
      { name: 'body', control: 'longText' },
      { name: 'image', control: 'photo' },
      { name: 'category', control: 'category' },
      { name: 'author', control: 'text' },
      { name: 'publishedAt', control: 'time' },
      { name: 'important', control: 'tick' },
      sample,
    ],
  },
  availability: {
    hasList: true,
    defaults: () => ({ status: 'OUT' }),
    fields: [
      team({ player: '', expectedReturnMatchId: '' }),
      { name: 'player', control: 'shirt' },
      { name: 'status', control: 'choice' },
      { name: 'reason', control: 'sentence' },
      { name: 'expectedReturnMatchId', control: 'match' },
      sample,
    ],
  },
  transfers: {
    hasList: true,
    defaults: () => ({ status: 'RUMOUR' }),
    fields: [
      team({ playerId: '' }),
      { name: 'playerId', control: 'playerId', alsoSets: (player) => player && { playerName: player.name } },
      { name: 'playerName', control: 'text' },
      { name: 'fromClub', control: 'text' },
      { name: 'toClub', control: 'text' },
      { name: 'feeText', control: 'text' },
      { name: 'status', control: 'choice' },
      { name: 'date', control: 'time' },
      sample,
    ],
  },
  jackpot: {
    defaults: () => ({ currency: 'USD' }),
    fields: [
      { name: 'amount', control: 'text', inputMode: 'decimal' },
      { name: 'currency', control: 'text' },
      { name: 'howToEnter', control: 'sentence' },
      { name: 'rules', control: 'longText' },
      sample,
    ],
  },
  teams: {
    fields: [
      team({ player: '' }),
      {
        name: 'player',
        control: 'shirt',
        alsoSets: (player) =>
          player && { playerName: player.name, position: player.position, number: String(player.number) },
      },
      { name: 'name', control: 'text' },
      { name: 'position', control: 'choice' },
      { name: 'number', control: 'text', inputMode: 'numeric' },
    ],
  },
  publisher: {
    fields: [
      { name: 'name', control: 'text' },
      { name: 'website', control: 'text', inputMode: 'url' },
      { name: 'contact', control: 'text', inputMode: 'email' },
      sample,
    ],
  },
};
