export * from './backup';
export * from './lock';
export * from './PoolError';
export * from './prediction';
export * from './scoring';
export * from './storedFormat';
