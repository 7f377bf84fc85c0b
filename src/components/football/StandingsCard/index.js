export { Legend } from './Legend';
export { StandingsCard, standingsCardHeight } from './StandingsCard';
