import { signInApi } from '@cma/core/api/signIn.ts';
import { sendCode, signInByCode } from '../services/signIn/code.ts';
import { finishSocial, startSocial } from '../services/signIn/social.ts';
import { standInAccepts } from '../services/signIn/standIn.ts';
import { issueToken } from '../services/tokens.ts';
import { ACCEPTED, route } from './route.ts';

export const signInRoutes = [
  route(signInApi.serverInfo, async ({ settings: { oidc, smtpUrl, sentryDsn } }) => ({
    socialProvider: oidc?.name ?? null,
    mailsCodes: smtpUrl !== null,
    sentryDsn,
  })),
  route(signInApi.byEmail, async (context, { body, headers, address }) => {
    if (standInAccepts(context.settings, headers)) return issueToken(context, body.email);
    await sendCode(context, body.email, address);
    return ACCEPTED;
  }),
  route(signInApi.byCode, (context, { body }) => signInByCode(context, body.email, body.code)),
  route(signInApi.startSocial, (context, { body }) => startSocial(context, body.from)),
  route(signInApi.finishSocial, (context, { body }) => finishSocial(context, body.query, body.secret)),
];
