export { CACHE_PREFIX, persisted, shapedBy } from './persistence';
export { shelve, storedShelf } from './shelf';
