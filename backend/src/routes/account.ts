import { accountApi } from '@cma/core/api/account.ts';
import { deleteAccount } from '../services/deletion.ts';
import { onboard } from '../services/onboarding.ts';
import { readUser } from '../services/student.ts';
import { revokeToken } from '../services/tokens.ts';
import { route } from './route.ts';

export const accountRoutes = [
  route(accountApi.health, async (context) => {
    await context.health.check();
    return {};
  }),
  route(accountApi.remove, async (context, { accountId }) => {
    await deleteAccount(context, accountId);
    return {};
  }),
  route(accountApi.signOut, async (context, { tokenHash }) => {
    await revokeToken(context, tokenHash);
    return {};
  }),
  route(accountApi.me, async (context, { accountId }) => ({ user: await readUser(context, accountId) })),
  route(accountApi.onboard, async (context, { accountId, body }) => ({
    user: await onboard(context, accountId, body),
  })),
];
