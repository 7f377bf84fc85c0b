export { CACHE_PREFIX, clearCache, persisted } from './persistence';
export { fitPages, shelve, storedShelf } from './shelf';
