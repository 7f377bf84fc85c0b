export * from './football.js';
export * from './records.js';
export * from './patches.js';
