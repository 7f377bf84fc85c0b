export { clearCache, persisted, shapedBy } from './persistence';
export { fitPages, shelve, storedShelf } from './shelf';
