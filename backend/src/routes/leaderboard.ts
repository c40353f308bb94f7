import { leaderboardApi } from '@cma/core/api/leaderboard.ts';
import { readBoard, refreshBoardEntry } from '../services/leaderboard.ts';
import { studentRoute, type Route } from './route.ts';

export const leaderboardRoutes: Route[] = [
  studentRoute(leaderboardApi.read, async (scope, { query }) => {
    // The student's day may have moved on since the hourly job ran.
    await refreshBoardEntry(scope);
    return readBoard(scope, query.scope);
  }),
];
