import { syncApi } from '@cma/core/api/sync.ts';
import { readSnapshot } from '../services/sync.ts';
import { studentRoute } from './route.ts';

export const syncRoutes = [studentRoute(syncApi.read, readSnapshot)];
