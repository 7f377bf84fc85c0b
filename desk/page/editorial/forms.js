// The fields of each form. `control` names one in Field.js, and words/ has each field's label and hint.
import { POSITIONS } from '../../../contract/football.js';

const sample = { name: 'sample', control: 'tick', isShown: ({ was }) => was.sample };

const team = (clears) => ({ name: 'team', control: 'team', isRequired: true, alsoSets: () => clears });

export const FORMS = {
  articles: {
    hasList: true,
    defaults: ({ editor }) => ({ author: editor }),
    fields: [
      { name: 'title', control: 'sentence', isRequired: true },
      { name: 'body', control: 'longText', isRequired: true },
      { name: 'image', control: 'photo' },
      { name: 'category', control: 'category', isRequired: true },
      { name: 'author', control: 'text', isRequired: true },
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
      { name: 'player', control: 'shirt', isRequired: true },
      { name: 'status', control: 'choice', options: ['OUT', 'DOUBTFUL'], isRequired: true },
      { name: 'reason', control: 'sentence', isRequired: true },
      { name: 'expectedReturnMatchId', control: 'match' },
      sample,
    ],
  },
  transfers: {
    hasList: true,
    defaults: () => ({ status: 'RUMOUR' }),
    fields: [
      { ...team({ playerId: '' }), isRequired: false },
      { name: 'playerId', control: 'playerId', alsoSets: (player) => player && { playerName: player.name } },
      { name: 'playerName', control: 'text', isRequired: true },
      { name: 'fromClub', control: 'text', isRequired: true },
      { name: 'toClub', control: 'text', isRequired: true },
      { name: 'feeText', control: 'text' },
      { name: 'status', control: 'choice', options: ['RUMOUR', 'AGREED', 'OFFICIAL'], isRequired: true },
      { name: 'date', control: 'time' },
      sample,
    ],
  },
  jackpot: {
    defaults: () => ({ currency: 'USD' }),
    fields: [
      { name: 'amount', control: 'text', inputMode: 'decimal', isRequired: true },
      { name: 'currency', control: 'text', isRequired: true },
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
        isRequired: true,
        alsoSets: (player) =>
          player && { playerName: player.name, position: player.position, number: String(player.number) },
      },
      { name: 'name', control: 'text', isRequired: true },
      { name: 'position', control: 'choice', options: POSITIONS, isRequired: true },
      { name: 'number', control: 'text', inputMode: 'numeric', isRequired: true },
    ],
  },
  publisher: {
    fields: [
      { name: 'name', control: 'text', isRequired: true },
      { name: 'website', control: 'text', inputMode: 'url' },
      { name: 'contact', control: 'text', inputMode: 'email' },
      sample,
    ],
  },
};
