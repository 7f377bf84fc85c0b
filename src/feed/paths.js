export const paths = {
  matches: '/matches',
  matchesOn: (utcDay) => `/matches?date=${utcDay}`,
  match: (id) => `/matches/${encodeURIComponent(id)}`,
  standings: '/standings',
  scorers: '/scorers',
  totals: '/totals',
  packs: '/packs',
  pack: (id) => `/packs/${encodeURIComponent(id)}`,
  teams: '/teams',
  team: (id) => `/teams/${encodeURIComponent(id)}`,
  availability: '/availability',
  transfers: '/transfers',
  articles: '/articles',
  article: (id) => `/articles/${encodeURIComponent(id)}`,
  headlines: '/headlines',
  jackpot: '/jackpot',
  publisher: '/publisher',
  live: '/live',
};

export const withoutQuery = (path) => path.split('?')[0];

/** `/teams/mex` gives `/teams/{id}`. */
export const routeOf = (path) => withoutQuery(path).replace(/^(\/\w+)\/.+/, '$1/{id}');

/** The UTC day that a path asks for, if it asks for one. */
export const dayAskedBy = (path) => path.split('?date=')[1];

/** `/teams/mex` gives `mex`. */
export const idIn = (path) => decodeURIComponent(path.split('/')[2]);

/** For one article, match or team: the list that names the document which holds it. Undefined for a list. */
export function listPathOf(path) {
  if (path.lastIndexOf('/') === 0) return undefined;
  return path.startsWith(paths.articles) ? paths.articles : paths.packs;
}
