import { accountApi } from '@cma/core/api/account.ts';
import { createApi } from '../services/api/client.ts';
import { failedWith } from '../services/api/failure.ts';
import { serverUrl } from '../services/api/serverUrl';
import { tokensToRevoke } from '../services/storage/credentials.ts';

const TIMEOUT_MS = 4000;

const isRevoked = (token: string): Promise<boolean> =>
  createApi({ serverUrl, token })(accountApi.signOut, {}, TIMEOUT_MS).then(
    () => true,
    (error: unknown) => failedWith(error, 'unauthorized'),
  );

async function changeHeld(change: (tokens: string[]) => string[]) {
  const tokens = change((await tokensToRevoke.read()) ?? []);
  await (tokens.length > 0 ? tokensToRevoke.write(tokens) : tokensToRevoke.remove());
}

/** Signing out works offline too. The token is then held until the server can be told. */
export async function revoke(token: string): Promise<void> {
  if (!(await isRevoked(token))) await changeHeld((tokens) => [...tokens, token]);
}

export async function revokeHeld(): Promise<void> {
  for (const token of (await tokensToRevoke.read()) ?? []) {
    if (await isRevoked(token)) await changeHeld((tokens) => tokens.filter((other) => other !== token));
  }
}
