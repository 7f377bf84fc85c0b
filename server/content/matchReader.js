export { MATCH_ENDINGS, readMatch, reviewTournament } from './match/index.js';
