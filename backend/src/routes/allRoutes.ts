import { accountRoutes } from './account.ts';
import { billingRoutes } from './billing.ts';
import { catalogRoutes } from './catalog.ts';
import { practiceRoutes } from './practice.ts';
import type { Route } from './route.ts';
import { planRoutes } from './plan.ts';
import { syllabusRoutes } from './syllabus.ts';
import { settingsRoutes } from './settings.ts';
import { assistantRoutes } from './assistant.ts';
import { leaderboardRoutes } from './leaderboard.ts';
import { signInRoutes } from './signIn.ts';
import { syncRoutes } from './sync.ts';
import { topicRoutes } from './topics.ts';

export const ALL_ROUTES: Route[] = [
  ...signInRoutes,
  ...accountRoutes,
  ...catalogRoutes,
  ...syncRoutes,
  ...practiceRoutes,
  ...topicRoutes,
  ...billingRoutes,
  ...planRoutes,
  ...syllabusRoutes,
  ...settingsRoutes,
  ...assistantRoutes,
  ...leaderboardRoutes,
];
