export * from './instance';
export * from './wording';
