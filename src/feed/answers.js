import * as z from 'zod/mini';
import * as contract from '../../contract';
import { routeOf } from './paths';

/** A later feed may use words that this app does not know. That is no reason to leave a record out. */
const lenient = (schema, fallbacks) =>
  z.extend(
    schema,
    Object.fromEntries(
      Object.entries(fallbacks).map(([name, fallback]) => [name, z.catch(schema.shape[name], fallback)]),
    ),
  );

const matchSchema = lenient(contract.matchSchema, { status: 'UNKNOWN', period: null, interruption: null });
const standingSchema = lenient(contract.standingSchema, { fate: null });
const availabilitySchema = lenient(contract.availabilitySchema, { ban: null });

// A record that is listed twice counts once.
const identityOf = (record) => record.id ?? record.playerId ?? record.teamId ?? record.matchId;

/**
 * Checks an answer's body against the contract. A malformed record is left out and makes the answer
 * `isPartial`; a body with nothing usable in it throws.
 */
export function readAnswer(path, body) {
  let isPartial = false;

  function usable(schema, records, identify = identityOf) {
    const good = new Map();
    for (const [index, record] of records.entries()) {
      const { data } = schema.safeParse(record);
      if (data) good.set(identify(data, index), data);
      else isPartial = true;
    }
    return [...good.values()];
  }

  function list(schema) {
    if (!Array.isArray(body)) throw new Error('The answer is not a list');
    const records = usable(schema, body);
    if (isPartial && records.length === 0) throw new Error('No record in the answer is valid');
    return records;
  }

  const part = (schema, records, identify) => usable(schema, Array.isArray(records) ? records : [], identify);

  const readers = {
    '/matches': () => list(matchSchema),
    '/matches/{id}': () => ({
      match: matchSchema.parse(body.match),
      events: part(contract.eventSchema, body.events),
      stats: part(contract.matchStatsSchema, body.stats),
      lineups: part(contract.lineupSchema, body.lineups),
      shootout: part(contract.kickSchema, body.shootout, (kick, index) => index),
    }),
    '/standings': () => list(standingSchema),
    '/scorers': () => list(contract.scorerSchema),
    '/totals': () => list(contract.totalsSchema),
    '/packs': () => list(contract.packEntrySchema),
    // Each answer in a pack is checked when it is first shown.
    '/packs/{id}': () => contract.packSchema.parse(body),
    '/teams': () => list(contract.teamSchema),
    '/teams/{id}': () => ({
      team: contract.teamSchema.parse(body.team),
      squad: part(contract.playerSchema, body.squad),
      stats: contract.teamStatsSchema.safeParse(body.stats).data ?? null,
    }),
    '/availability': () => list(availabilitySchema),
    '/transfers': () => list(contract.transferSchema),
    '/articles': () => list(contract.articleSchema),
    '/headlines': () => list(contract.headlineSchema),
    '/articles/{id}': () => contract.articleSchema.parse(body),
    '/jackpot': () => contract.jackpotSchema.parse(body),
    '/publisher': () => contract.publisherSchema.parse(body),
  };

  const data = readers[routeOf(path)]();
  return { data, isPartial };
}

// The feed ranks the teams; this only lists them as it does.
const TABLES = {
  standings: {
    schema: standingSchema,
    inOrder: (rows) => rows.sort((a, b) => a.group.charCodeAt() - b.group.charCodeAt() || a.rank - b.rank),
  },
  scorers: { schema: z.omit(contract.scorerSchema, { rank: true }), inOrder: contract.rankScorers },
  totals: {
    schema: contract.totalsSchema,
    inOrder: (rows) => rows.sort((a, b) => contract.byId({ id: a.matchId }, { id: b.matchId })),
  },
};

/** A table's rows after the stream's patch, or undefined if a row that it touches is then malformed. */
export function patchedTable(table, rows, patch = {}) {
  const { schema, inOrder } = TABLES[table];
  const byKey = contract.patched(contract.KEYED_TABLES[table](rows), patch);
  const checked = Object.entries(byKey).map(([key, row]) =>
    key in patch ? schema.safeParse(row).data : row,
  );
  return checked.every(Boolean) ? inOrder(checked) : undefined;
}
