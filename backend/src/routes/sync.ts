import { syncApi } from '@cma/core/api/sync.ts';
import { catchUpAndRead, changesSince } from '../services/sync.ts';
import { studentRoute } from './route.ts';

export const syncRoutes = [
  studentRoute(syncApi.read, async (scope, { query }) => changesSince(query.since ?? '', await catchUpAndRead(scope))),
];
