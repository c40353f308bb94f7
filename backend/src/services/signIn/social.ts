import { randomBytes } from 'node:crypto';
import { email as emailField } from '@cma/core/api/fields.ts';
import { SOCIAL_CALLBACK_PATH } from '@cma/core/api/signIn.ts';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { findIdentity, linkIdentity } from '../../database/repositories/signIn.ts';
import { refusal } from '../refusal.ts';
import { hashOf, issueToken } from '../tokens.ts';

const PROVIDER_TIMEOUT_S = 8;
const yes = z.literal([true, 'true', '1', 1]);
/** Microsoft Entra gives no `email_verified`. Its `xms_edov` says that the owner of the email's domain vouches for it. */
const verified = z.union([
  z.object({ email: emailField, email_verified: yes }),
  z.object({ email: emailField, xms_edov: yes }),
]);

/**
 * The app that begins a sign-in keeps one secret, and the state, nonce and PKCE verifier all derive from it.
 * So the server stores nothing, and a code read from a URL is useless without that app.
 */
const checksOf = (secret: string) => ({
  expectedState: `${secret.split('.')[0]}.${hashOf(`state ${secret}`)}`,
  expectedNonce: hashOf(`nonce ${secret}`),
  pkceCodeVerifier: hashOf(`verifier ${secret}`),
});

export const beganInApp = (state: unknown): boolean => typeof state === 'string' && state.startsWith('app.');

async function reachProvider({ settings: { oidc }, log }: Context) {
  if (!oidc) throw refusal('sign_in_failed', 'This server has no social sign-in');
  const client = await import('openid-client');
  try {
    const config = await client.discovery(new URL(oidc.issuer), oidc.clientId, oidc.clientSecret, undefined, {
      timeout: PROVIDER_TIMEOUT_S,
      // Settings allow plain HTTP only for a provider on this computer.
      execute: oidc.issuer.startsWith('http:') ? [client.allowInsecureRequests] : [],
    });
    return { client, config, callback: new URL(SOCIAL_CALLBACK_PATH, oidc.publicUrl) };
  } catch (error) {
    log.error({ err: error }, 'The sign-in provider could not be reached');
    throw refusal('unavailable', `${oidc.name} cannot be reached. Try again, or sign in by email`);
  }
}

export async function startSocial(context: Context, from: 'app' | 'web') {
  const { client, config, callback } = await reachProvider(context);
  const secret = `${from}.${randomBytes(32).toString('base64url')}`;
  const { expectedState, expectedNonce, pkceCodeVerifier } = checksOf(secret);
  const url = client.buildAuthorizationUrl(config, {
    redirect_uri: callback.href,
    scope: 'openid email',
    state: expectedState,
    nonce: expectedNonce,
    code_challenge: await client.calculatePKCECodeChallenge(pkceCodeVerifier),
    code_challenge_method: 'S256',
    // Apple gives an email only to a reply that is posted.
    ...(config.serverMetadata().response_modes_supported?.includes('form_post') && { response_mode: 'form_post' }),
  });
  return { url: url.href, secret };
}

async function claimsFrom(context: Context, query: string, secret: string) {
  const { client, config, callback } = await reachProvider(context);
  callback.search = query;
  try {
    const tokens = await client.authorizationCodeGrant(config, callback, checksOf(secret));
    const claims = z.looseObject({ iss: z.string(), sub: z.string() }).parse(tokens.claims());
    // Some providers give the email only on request.
    const asked = !claims.email && config.serverMetadata().userinfo_endpoint;
    return { ...claims, profile: asked ? await client.fetchUserInfo(config, tokens.access_token, claims.sub) : claims };
  } catch (error) {
    context.log.warn({ err: error }, 'A social sign-in was not completed');
    throw refusal('sign_in_failed', 'That sign-in was not completed. Try again');
  }
}

export async function finishSocial(context: Context, query: string, secret: string) {
  const { iss: issuer, sub: subject, profile } = await claimsFrom(context, query, secret);
  const email = (await findIdentity(context.db, issuer, subject))?.email ?? verified.safeParse(profile).data?.email;
  if (!email)
    throw refusal('sign_in_failed', 'Your provider has not verified your email. Sign in with an emailed code');
  const credentials = await issueToken(context, email);
  await linkIdentity(context.db, { issuer, subject, accountId: credentials.accountId });
  return credentials;
}
