export { outlineOf } from './outline.js';
export { MATCH_ENDINGS, readMatch } from './read.js';
export { reviewTournament } from './review.js';
