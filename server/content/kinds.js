// Each kind of content file: where it lives, its limits, and how its bytes become a record.
import { existsSync } from 'node:fs';
import { GROUPS, POSITIONS } from '../../contract/index.js';
import { playerIdOf } from '../tournament/events.js';
import { packBody } from './articleBody.js';
import * as field from './fields.js';
import { flagFile, renderPicture } from './images.js';
import { matchFields, matchSlips, toMatch } from './matchFile.js';
import { ContentError, decode, readFields, splitFrontMatter } from './text.js';

const KB = 1000;
const sample = field.yesOrNo.optional();

const teamFields = field.fields({
  name: field.text(),
  coach: field.text(),
  group: field.oneOf(GROUPS),
  flag: field.reference.refine(
    (flag) => /^[a-z_-]+$/.test(flag) && existsSync(flagFile(flag)),
    'is not a flag of the circle-flags package, such as mx or gb-sct',
  ),
  order: field.whole(99).optional(),
  worldRanking: field.whole(999, 1).optional(),
  squad: field.each(POSITIONS, field.mapping(field.text(), field.text())).optional(),
});

const articleFields = field.fields({
  title: field.text(200),
  author: field.text(),
  publishedAt: field.instant,
  category: field.text(40),
  image: field.text(300).optional(),
  important: field.yesOrNo.default(false),
  sample,
});

const availabilityFields = field.fields({
  team: field.reference,
  player: field.whole(99, 1),
  status: field.oneOf(['OUT', 'DOUBTFUL']),
  reason: field.text(300),
  expectedReturnMatchId: field.reference.optional(),
  updatedAt: field.instant,
  until: field.instant.optional(),
  sample,
});

const transferFields = field.fields({
  playerName: field.text(),
  playerId: field.reference.optional(),
  fromClub: field.text(),
  toClub: field.text(),
  feeText: field.text().optional(),
  status: field.oneOf(['RUMOUR', 'AGREED', 'OFFICIAL']),
  date: field.dayOrInstant,
  sample,
});

const jackpotFields = field.fields({
  amount: field.amount,
  currency: field.shaped(/^[a-z]{3}$/i, 'USD or VES').transform((code) => code.toUpperCase()),
  howToEnter: field.text(300).optional(),
  updatedAt: field.instant,
  sample,
});

const publisherFields = field.fields({
  name: field.text(60),
  website: field.website.optional(),
  contact: field.text().optional(),
  sample,
});

function readTeam(bytes, id) {
  if (!/^[a-z]{3}$/.test(id)) throw ContentError.of('name of file', 'must be the team’s three-letter code');
  const { squad = {}, ...team } = readFields(decode(bytes), teamFields);
  const players = new Map();
  for (const position of POSITIONS) {
    for (const [shirt, name] of Object.entries(squad[position] ?? {})) {
      const number = Number(shirt);
      const refuse = (cause) => ContentError.of(`squad ${position} ${shirt}`, cause);
      if (!/^\d\d?$/.test(shirt) || number === 0) throw refuse('must be a shirt number from 1 to 99');
      if (players.has(number)) throw refuse('is another player’s number too');
      if (!name) throw refuse('has no name');
      players.set(number, { id: playerIdOf(id, number), teamId: id, name, position, number });
    }
  }
  return { ...team, id, squad: [...players.values()] };
}

function readMatch(bytes, id) {
  // A stray copy, such as “m12 (1).yaml”, would count twice in the tables.
  if (!/^m[1-9]\d*$/.test(id))
    throw ContentError.of('name of file', 'must be the match’s number, such as m12.yaml');
  const typed = readFields(decode(bytes), matchFields);
  if (typed.id && typed.id !== id) throw ContentError.of('id', `differs from the file’s name, ${id}`);
  const match = toMatch(typed, id);
  const slips = [...matchSlips(typed, match)];
  if (slips.length > 0) throw new ContentError(slips);
  return match;
}

function readArticle(bytes, id) {
  const { frontMatter, body } = splitFrontMatter(decode(bytes));
  const article = readFields(frontMatter, articleFields);
  if (!body) throw ContentError.of('body', 'is empty');
  // Without the copy, the title, being a slice of the file's text, would keep all of that in memory.
  return structuredClone({ id, ...article, body: packBody(body) });
}

function readAvailability(bytes, id) {
  const { team, player, ...note } = readFields(decode(bytes), availabilityFields);
  return { id, teamId: team, playerId: playerIdOf(team, player), ...note };
}

const readTransfer = (bytes, id) => ({ id, ...readFields(decode(bytes), transferFields) });
const readJackpot = (bytes) => readFields(decode(bytes), jackpotFields);
const readPublisher = (bytes) => readFields(decode(bytes), publisherFields);
const readPicture = async (bytes, id) => ({ id, ...(await renderPicture(bytes)) });

const yaml = { endings: ['.yaml', '.yml'], maxBytes: 64 * KB };

/** By folder, each after the kinds that it may refer to. The jackpot is a single file at the top. */
export const KINDS = {
  teams: { ...yaml, maxFiles: 64, read: readTeam },
  matches: { ...yaml, maxFiles: 200, read: readMatch },
  pictures: {
    endings: ['.jpg', '.jpeg', '.png', '.webp', '.svg'],
    maxBytes: 10_000 * KB,
    maxFiles: 1000,
    read: readPicture,
  },
  articles: { endings: ['.md', '.markdown'], maxBytes: 32 * KB, maxFiles: 10_000, read: readArticle },
  availability: { ...yaml, maxFiles: 500, read: readAvailability },
  transfers: { ...yaml, maxFiles: 500, read: readTransfer },
  jackpot: { ...yaml, maxFiles: 1, read: readJackpot },
  publisher: { ...yaml, maxFiles: 1, read: readPublisher },
};
