export { Legend } from './Legend';
export { StandingsCard } from './StandingsCard';
