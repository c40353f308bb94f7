import type { Route } from './route.ts';

export const leaderboardRoutes: Route[] = [];
