import type { Route } from './route.ts';

export const syllabusRoutes: Route[] = [];
