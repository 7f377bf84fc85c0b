export * from './football.js';
export * from './records.js';
