// Every screen, with its address in the web build. The navigators and the privacy tests both read this.
// Addresses start with `app/`, since the feed's routes have the root.

export const TAB_ROUTES = {
  Live: '',
  Fixtures: 'app/fixtures',
  Tables: 'app/tables',
  News: 'app/news',
  More: 'app/more',
};

export const STACK_ROUTES = {
  Match: 'app/match/:id',
  Team: 'app/team/:id',
  Player: 'app/team/:teamId/player/:id',
  Article: 'app/news/:id',
  Teams: 'app/teams',
  Injuries: 'app/injuries',
  Transfers: 'app/transfers',
  Pool: 'app/pool',
  PoolEntry: 'app/pool/:id',
  Settings: 'app/settings',
  Favourites: 'app/favourites',
  Privacy: 'app/privacy',
};
