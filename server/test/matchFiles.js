// Match files as an editor types them, published without a folder or a server.
import { readFileSync } from 'node:fs';
import { describeFault } from '../../contract/faults/index.js';
import { inPackage } from '../cli/options.js';
import { readMatch, reviewTournament } from '../content/match/index.js';
import { createContentStore } from '../content/store.js';
import { editionOf } from '../feed/edition.js';

const store = createContentStore(inPackage('content'), { kinds: ['teams', 'matches'] });

/** The real tournament's teams and matches. */
export const { content: real } = await store.load();

export const shippedMatch = (id) => readFileSync(inPackage(`content/matches/${id}.yaml`), 'utf8');

export const listOf = (name, ...entries) =>
  [`${name}:`, ...entries.map((entry) => `  - ${entry}`)].join('\n');

/** A knockout match with its slots and no teams, after the given lines. */
export function knockoutFile(id, lines = 'status: SCHEDULED') {
  return `${lines}\n${/^homeSlot[^]*/m.exec(shippedMatch(id))[0]}`;
}

/**
 * Publishes the given texts, by match id, over the matches in `among`. `faults` are lines as an editor reads
 * them; those of the clock are among them only if `now` is given.
 */
export function publish(texts, { among = [], teams = real.teams, now, isReplay, ending } = {}) {
  const read = Object.entries(texts).map(([id, text]) => readMatch(Buffer.from(text), id, ending));
  const matches = [...among.filter(({ id }) => !(id in texts)), ...read.map(({ record }) => record)];
  const content = { ...real, teams, matches };
  const instant = now === undefined ? undefined : new Date(now).getTime();
  const edition = editionOf(content, { now: instant ?? Date.parse('2026-08-01T00:00Z'), isReplay });
  const faults = [
    ...read.flatMap(({ record, faults }) => faults.map((fault) => ({ id: record.id, ...fault }))),
    ...reviewTournament(content, { now: instant }).faults,
  ];
  return { edition, faults: faults.map((fault) => describeFault({ ...fault, file: fault.id })) };
}

export const scoreOf = ({ homeScore = '?', awayScore = '?' }) => `${homeScore}–${awayScore}`;
