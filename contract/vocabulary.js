// The words that the feed's records use.
import { GOAL_TYPES } from './football.js';

export const GROUPS = [...'ABCDEFGHIJKL'];
export const STAGES = ['GROUP', 'R32', 'R16', 'QF', 'SF', 'THIRD', 'FINAL'];
export const STATUSES = ['SCHEDULED', 'LIVE', 'HALFTIME', 'FINISHED', 'POSTPONED'];
export const INTERRUPTIONS = ['SUSPENDED', 'ABANDONED'];
export const BANS = ['RED_CARD', 'YELLOW_CARDS'];
export const FATES = ['THROUGH', 'OUT'];
export const PERIODS = ['FIRST_HALF', 'SECOND_HALF', 'EXTRA_FIRST', 'EXTRA_SECOND', 'PENALTIES'];
export const POSITIONS = ['GK', 'DF', 'MF', 'FW'];
export const EVENT_TYPES = [...GOAL_TYPES, 'YELLOW', 'RED', 'SUB'];
export const QUALIFYING_THIRDS = 8;
