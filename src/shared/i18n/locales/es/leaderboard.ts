import type {leaderboard as english} from '../en/leaderboard';

export const leaderboard: typeof english = {
  errors: {},
};
