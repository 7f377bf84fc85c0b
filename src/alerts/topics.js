export const teamTopic = (teamId) => `team:${teamId}`;
export const matchTopic = (matchId) => `match:${matchId}`;

/** The topics that a fan's settings ask for. */
export const topicsFor = (settings) => [
  ...(settings.alertGoals ? ['goals'] : []),
  ...(settings.alertResults ? ['results'] : []),
  ...(settings.alertNews ? ['news'] : []),
  ...settings.favouriteTeamIds.map(teamTopic),
  ...settings.followedMatchIds.map(matchTopic),
];
