// The page's terms for a match's sides and entries.
import { otherSide } from '../../contract/football.js';

export const CARD_TYPES = ['YELLOW', 'SECOND_YELLOW', 'RED'];

export const sideOf = (match, team) => (match.home.team === team ? 'home' : 'away');

/** An entry names its player's own team, so for an own goal this turns either side into the other. */
export const across = (side, type) => (type === 'OWN_GOAL' ? otherSide(side) : side);

/** The side that an entry counts for. */
export const creditedSide = (match, { team, type }) => across(sideOf(match, team), type);

export const nextKicker = (match) =>
  match.shootout.length > 0 ? otherSide(sideOf(match, match.shootout.at(-1).value.team)) : undefined;

export const scoreText = ({ home, away }) => (home.score == null ? undefined : `${home.score}–${away.score}`);
