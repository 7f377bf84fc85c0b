import * as contract from '../../contract';
import { routeOf } from './paths';

/**
 * Checks an answer's body against the contract. A malformed record is left out and makes the answer
 * `isPartial`; a body with nothing usable in it throws.
 */
export function readAnswer(path, body) {
  let isPartial = false;

  function usable(schema, records) {
    const good = new Map();
    for (const [index, record] of (records ?? []).entries()) {
      const { data } = schema.safeParse(record);
      if (data) good.set(data.id ?? data.playerId ?? data.teamId ?? index, data);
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

  const part = (schema, records) => usable(schema, Array.isArray(records) ? records : []);

  const readers = {
    '/matches': () => list(contract.matchSchema),
    '/matches/{id}': () => ({
      match: contract.matchSchema.parse(body.match),
      events: part(contract.eventSchema, body.events),
      stats: part(contract.matchStatsSchema, body.stats),
      lineups: part(contract.lineupSchema, body.lineups),
    }),
    '/standings': () => list(contract.standingSchema),
    '/scorers': () => list(contract.scorerSchema),
    '/teams': () => list(contract.teamSchema),
    '/teams/{id}': () => ({
      team: contract.teamSchema.parse(body.team),
      squad: part(contract.playerSchema, body.squad),
      stats: contract.teamStatsSchema.safeParse(body.stats).data ?? null,
    }),
    '/availability': () => list(contract.availabilitySchema),
    '/transfers': () => list(contract.transferSchema),
    '/articles': () => list(contract.articleSchema),
    '/articles/{id}': () => contract.articleSchema.parse(body),
    '/jackpot': () => contract.jackpotSchema.parse(body),
  };

  const data = readers[routeOf(path)]();
  return { data, isPartial };
}
