import { KEYED_TABLES, patched, rankScorers } from '../../contract';

// The feed ranks the teams; this only lists them as it does.
const inListOrder = {
  standings: (rows) => rows.sort((a, b) => a.group?.charCodeAt() - b.group?.charCodeAt() || a.rank - b.rank),
  scorers: rankScorers,
};

/** The rows of 'standings' or 'scorers' after the stream's patch, not yet checked against the contract. */
export const patchedTable = (table, rows, patch) =>
  inListOrder[table](Object.values(patched(KEYED_TABLES[table](rows), patch)));
