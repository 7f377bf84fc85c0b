import { createSelector } from '@reduxjs/toolkit';
import { paths } from '../../feed';
import { selectAnswer } from './pageSlices';

export const selectTeamsById = createSelector([(state) => selectAnswer(state, paths.teams)], (teams = []) =>
  Object.fromEntries(teams.map((team) => [team.id, team])),
);

export const selectTeam = (state, teamId) => selectTeamsById(state)[teamId];
