import { accountApi } from '@cma/core/api/account.ts';
import { checkHealth } from '../services/health.ts';
import { onboard } from '../services/onboarding.ts';
import { standInAccepts } from '../services/standInSignIn.ts';
import { readUser } from '../services/student.ts';
import { issueToken, revokeToken } from '../services/tokens.ts';
import { ACCEPTED, route } from './route.ts';

export const accountRoutes = [
  route(accountApi.health, async (context) => {
    await checkHealth(context);
    return {};
  }),
  route(accountApi.signIn, async (context, { body, headers }) =>
    standInAccepts(context.settings, headers) ? issueToken(context, body.email) : ACCEPTED,
  ),
  route(accountApi.signOut, async (context, { tokenHash }) => {
    await revokeToken(context, tokenHash);
    return {};
  }),
  route(accountApi.me, async (context, { accountId }) => ({ user: await readUser(context, accountId) })),
  route(accountApi.onboard, async (context, { accountId, body }) => ({
    user: await onboard(context, accountId, body),
  })),
];
