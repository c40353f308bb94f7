import type { Route } from './route.ts';

export const assistantRoutes: Route[] = [];
