// A match's `state` is its file's status. The desk's server reads this file too.

export const hasBegun = ({ state }) => state !== 'SCHEDULED' && state !== 'POSTPONED';

export const isUnderWay = ({ state }) => ['LIVE', 'HALFTIME', 'SUSPENDED'].includes(state);
