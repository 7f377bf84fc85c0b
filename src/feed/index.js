export * from './client';
export * from './connectivity';
export * from './offlineShell';
export * from './origin';
export * from './paths';
export * from './poller';
export * from './schedule';
