// A team's page is asked for a little after its match changes, and cannot be offline. What the matches and
// the scorers say is newer, so it is laid over the page.
import { createSelector } from '@reduxjs/toolkit';
import { hasScore, isInPlay } from '../../../contract';
import { paths } from '../../feed';
import { selectAnswer, selectTeamsById } from '../feed';
import { selectMatchesOf } from './matches';

const selectTeamPage = (state, teamId) => selectAnswer(state, paths.team(teamId));

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** `{played, goalsFor, goalsAgainst, yellow, red}`, matches in play included. */
export const selectTeamFigures = createSelector(
  [selectMatchesOf, selectTeamPage, (state, teamId) => teamId],
  (matches, page, teamId) => {
    if (matches.length === 0) return page?.stats;
    const counted = matches.filter(
      (match) => hasScore(match) && (isInPlay(match) || match.status === 'FINISHED'),
    );
    const figures = (name, isOwn = true) =>
      counted.map((match) => match[`${(match.homeTeamId === teamId) === isOwn ? 'home' : 'away'}${name}`]);
    const redCards = figures('RedCards');
    return {
      played: counted.length,
      goalsFor: sum(figures('Score')),
      goalsAgainst: sum(figures('Score', false)),
      yellow: page?.stats?.yellow,
      red: redCards.every(Number.isInteger) ? sum(redCards) : page?.stats?.red,
    };
  },
);

/** What the phone knows of a player, from the squad and the scorers; undefined if neither has them. */
export const selectPlayerFigures = createSelector(
  [selectTeamPage, (state) => selectAnswer(state, paths.scorers), (state, teamId, playerId) => playerId],
  (page, scorers, playerId) => {
    const player = page?.squad.find(({ id }) => id === playerId);
    const scorer = scorers?.find((row) => row.playerId === playerId);
    // A goal on the page that the scorers lack has been disallowed.
    if (!scorer) return scorers && player?.goals > 0 ? { ...player, goals: 0 } : player;
    if (!player && !scorer.playerName) return undefined;
    const { playerName, goals, assists, minutes } = scorer;
    const matchesPlayed = player?.matchesPlayed === 0 ? 1 : player?.matchesPlayed;
    return { name: playerName, ...player, goals, assists, minutes, matchesPlayed };
  },
);

/** A transfer names no team. Our feed's player ids begin with theirs; on another, a scorer's row may tell. */
export const selectTeamIdOfPlayer = createSelector(
  [selectTeamsById, (state) => selectAnswer(state, paths.scorers), (state, playerId) => playerId],
  (teamsById, scorers, playerId) =>
    Object.keys(teamsById).find((teamId) => playerId.startsWith(`${teamId}-`)) ??
    scorers?.find((row) => row.playerId === playerId)?.teamId,
);
