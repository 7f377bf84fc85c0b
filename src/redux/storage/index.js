export { CACHE_PREFIX, clearCache, persisted } from './persistence';
export { fitPages, putPage, storedPageCache } from './pageCache';
