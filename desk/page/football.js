// The page's terms for a match's sides and entries.
export const GOAL_TYPES = ['GOAL', 'PENALTY_GOAL', 'OWN_GOAL'];
export const CARD_TYPES = ['YELLOW', 'SECOND_YELLOW', 'RED'];

export const isGoal = ({ type }) => GOAL_TYPES.includes(type);

export const opposite = (side) => (side === 'home' ? 'away' : 'home');

export const sideOf = (match, team) => (match.home.team === team ? 'home' : 'away');

/** An entry names its player's own team, so for an own goal this turns either side into the other. */
export const across = (side, type) => (type === 'OWN_GOAL' ? opposite(side) : side);

export const scoreText = ({ home, away }) => (home.score == null ? undefined : `${home.score}–${away.score}`);
