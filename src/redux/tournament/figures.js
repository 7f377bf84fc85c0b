// A team's and a player's figures are on the team's page. A feed with only the core fields has none there, and
// then the matches and the scorers give what they can.
import { createSelector } from '@reduxjs/toolkit';
import { hasScore, otherSide, playCounts, sideOf } from '../../../contract';
import { paths } from '../../feed';
import { selectAnswer, selectTeamsById } from '../feed';
import { selectMatchesOf } from './matches';

const selectTeamPage = (state, teamId) => selectAnswer(state, paths.team(teamId));

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** `{played, goalsFor, goalsAgainst, yellow, red}`, matches in play included. */
export const selectTeamFigures = createSelector(
  [selectMatchesOf, selectTeamPage, (state, teamId) => teamId],
  (matches, page, teamId) => {
    if (page?.stats || matches.length === 0) return page?.stats;
    const counted = matches.filter((match) => hasScore(match) && playCounts(match));
    const figures = (name, pick = (side) => side) =>
      counted.map((match) => match[`${pick(sideOf(match, teamId))}${name}`]);
    const redCards = figures('RedCards');
    return {
      played: counted.length,
      goalsFor: sum(figures('Score')),
      goalsAgainst: sum(figures('Score', otherSide)),
      red: redCards.every(Number.isInteger) ? sum(redCards) : undefined,
    };
  },
);

/** What the phone knows of a player, from the squad and the scorers; undefined if neither has them. */
export const selectPlayerFigures = createSelector(
  [selectTeamPage, (state) => selectAnswer(state, paths.scorers), (state, teamId, playerId) => playerId],
  (page, scorers, playerId) => {
    const player = page?.squad.find(({ id }) => id === playerId);
    const scorer = scorers?.find((row) => row.playerId === playerId);
    if (!scorer || player?.goals != null) return player;
    if (!player && !scorer.playerName) return undefined;
    const { playerName, goals, assists, minutes } = scorer;
    return { name: playerName, ...player, goals, assists, minutes };
  },
);

/** A transfer names no team. Our feed's player ids begin with theirs; on another, a scorer's row may tell. */
export const selectTeamIdOfPlayer = createSelector(
  [selectTeamsById, (state) => selectAnswer(state, paths.scorers), (state, playerId) => playerId],
  (teamsById, scorers, playerId) =>
    Object.keys(teamsById).find((teamId) => playerId.startsWith(`${teamId}-`)) ??
    scorers?.find((row) => row.playerId === playerId)?.teamId,
);
