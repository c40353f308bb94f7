import { settingsApi } from '@cma/core/api/settings.ts';
import { changeSettings } from '../services/settings.ts';
import { route } from './route.ts';

export const settingsRoutes = [
  route(settingsApi.change, async (context, { accountId, body }) => ({
    user: await changeSettings(context, accountId, body),
  })),
];
