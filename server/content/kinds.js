// Each kind of content file: where it lives, its limits, and how its bytes become a record.
import { existsSync } from 'node:fs';
import { GROUPS, POSITIONS } from '../../contract/index.js';
import { playerIdOf } from '../tournament/index.js';
import { deadLinks, packBody } from './articleBody.js';
import * as field from './fields.js';
import { flagFile, renderPicture } from './images.js';
import { MATCH_ENDINGS, readMatch } from './match/index.js';
import { ContentError, decode, splitFrontMatter } from './text.js';
import { readFields } from './yamlFields.js';

const KB = 1000;
const sample = field.yesOrNo.optional();

const flag = field.scalar((typed, refuse) => {
  const name = typed.toLowerCase();
  return /^[a-z_-]+$/.test(name) && existsSync(flagFile(name)) ? name : refuse('unknownFlag');
});

const teamFields = {
  name: field.text(),
  coach: field.text(),
  group: field.oneOf(GROUPS),
  flag,
  order: field.whole(99).optional(),
  worldRanking: field.whole(999, 1).optional(),
  squad: field.each(POSITIONS, field.mapping(field.text(), field.text())).optional(),
};

const articleFields = {
  title: field.text(200),
  author: field.text(),
  publishedAt: field.instant,
  category: field.text(40),
  image: field.text(300).optional(),
  important: field.yesOrNo.default(false),
  sample,
};

const availabilityFields = {
  team: field.reference,
  player: field.shirt,
  playerName: field.text().optional(),
  status: field.oneOf(['OUT', 'DOUBTFUL']),
  reason: field.text(300),
  expectedReturnMatchId: field.reference.optional(),
  updatedAt: field.instant,
  until: field.instant.optional(),
  sample,
};

const transferFields = {
  playerName: field.text(),
  playerId: field.reference.optional(),
  fromClub: field.text(),
  toClub: field.text(),
  feeText: field.text().optional(),
  status: field.oneOf(['RUMOUR', 'AGREED', 'OFFICIAL']),
  date: field.dayOrInstant,
  sample,
};

const jackpotFields = {
  amount: field.amount,
  currency: field.currency,
  howToEnter: field.text(300).optional(),
  rules: field.text(10_000).optional(),
  updatedAt: field.instant,
  sample,
};

const publisherFields = {
  name: field.text(60),
  website: field.website.optional(),
  contact: field.text().optional(),
  sample,
};

function toTeam({ squad = {}, ...team }, id) {
  if (!/^[a-z]{3}$/.test(id)) throw new ContentError({ part: 'name', code: 'notTeamCode' });
  const players = new Map();
  for (const position of POSITIONS) {
    for (const [shirt, name] of Object.entries(squad[position] ?? {})) {
      const number = Number(shirt);
      const refuse = (code) => new ContentError({ field: `squad ${position} ${shirt}`, code });
      if (!/^\d\d?$/.test(shirt) || number === 0) throw refuse('notShirt');
      if (players.has(number)) throw refuse('shirtTaken');
      if (!name) throw refuse('noName');
      players.set(number, { id: playerIdOf(id, number), teamId: id, name, position, number });
    }
  }
  return { ...team, id, squad: [...players.values()] };
}

const articleSchema = field.fields(articleFields);

function readArticle(bytes, id) {
  const { frontMatter, body } = splitFrontMatter(decode(bytes));
  const { fields, faults } = readFields(frontMatter, articleSchema);
  if (!body) throw new ContentError({ part: 'body', code: 'empty' });
  // Without the copy, the title, being a slice of the file's text, would keep all of that in memory.
  return structuredClone({
    record: { id, ...fields, body: packBody(body) },
    faults: [...faults, ...deadLinks(body)],
  });
}

function yamlKind(shape, toRecord = (fields) => fields) {
  const schema = field.fields(shape);
  return {
    endings: ['.yaml', '.yml'],
    maxBytes: 64 * KB,
    shape,
    read(bytes, id) {
      const { fields, faults } = readFields(decode(bytes), schema);
      return { record: toRecord(fields, id), faults };
    },
  };
}

const toNote = ({ team, player, ...note }, id) => ({
  id,
  teamId: team,
  playerId: playerIdOf(team, player),
  ...note,
});

/**
 * Each kind after those that it may refer to. It is a folder, or with `isSingle` one file at the top.
 * `read(bytes, id, ending)` gives the `record` with the `faults` that do not hold it back, or throws a ContentError.
 * `shape` has the schema of each field.
 */
export const KINDS = {
  teams: { ...yamlKind(teamFields, toTeam), maxFiles: 64 },
  matches: { endings: MATCH_ENDINGS, maxBytes: 64 * KB, maxFiles: 200, read: readMatch },
  pictures: {
    endings: ['.jpg', '.jpeg', '.png', '.webp', '.svg'],
    maxBytes: 10_000 * KB,
    maxFiles: 1000,
    isArchive: true,
    isRendered: true,
    read: async (bytes, id) => ({ record: { id, ...(await renderPicture(bytes)) }, faults: [] }),
  },
  articles: {
    endings: ['.md', '.markdown'],
    maxBytes: 32 * KB,
    maxFiles: 10_000,
    isArchive: true,
    shape: articleFields,
    read: readArticle,
  },
  availability: { ...yamlKind(availabilityFields, toNote), maxFiles: 500 },
  transfers: { ...yamlKind(transferFields, (fields, id) => ({ id, ...fields })), maxFiles: 500 },
  jackpot: { ...yamlKind(jackpotFields), maxFiles: 1, isSingle: true },
  publisher: { ...yamlKind(publisherFields), maxFiles: 1, isSingle: true },
};
