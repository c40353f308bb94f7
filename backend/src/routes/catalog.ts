import { catalogApi } from '@cma/core/api/catalog.ts';
import { listCatalog } from '../services/catalog/catalog.ts';
import { route } from './route.ts';

export const catalogRoutes = [
  route(catalogApi.list, async (context, { query }) => ({ subjects: await listCatalog(context, query.level) })),
];
