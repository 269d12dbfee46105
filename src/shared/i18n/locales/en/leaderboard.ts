export const leaderboard = {
  errors: {},
};
