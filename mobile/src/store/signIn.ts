import type { ReplyOf } from '@cma/core/api/endpoint.ts';
import { signInApi } from '@cma/core/api/signIn.ts';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../services/api/client.ts';
import { serverUrl } from '../services/api/serverUrl';
import { crashReports } from '../services/crashReports/crashReports.ts';
import { socialSignIn } from '../services/device/socialSignIn';
import type { ProviderReturn } from '../services/device/socialSignIn.types.ts';
import { awaitedCode } from '../services/storage/credentials.ts';
import { session } from './session.ts';

const api = createApi({ serverUrl });
const state = createStore<{ server: ReplyOf<typeof signInApi.serverInfo> | null; codeSentTo: string | null }>(() => ({
  server: null,
  codeSentTo: null,
}));

const CODE_AWAITED_MS = 600_000;

async function awaitCode(email: string | null) {
  state.setState({ codeSentTo: email });
  await Promise.allSettled([
    email ? awaitedCode.write({ email, until: Date.now() + CODE_AWAITED_MS }) : awaitedCode.remove(),
  ]);
}

async function finishSocial(body: ProviderReturn | null) {
  if (body) await session.begin(await api(signInApi.finishSocial, { body }));
}

/** What happens before there is an account. */
export const signIn = {
  state,

  /** Learns what the server offers, unless that is known. Without it, sign-in by email still works. */
  async meetServer() {
    const server = state.getState().server ?? (await api(signInApi.serverInfo, {}).catch(() => null));
    state.setState({ server });
    if (server?.sentryDsn) await crashReports.start(server.sentryDsn).catch(console.warn);
  },

  /** Asks for a code. The local stand-in signs in with none. */
  async byEmail(email: string) {
    const { token, accountId } = await api(signInApi.byEmail, { body: { email } });
    await (token && accountId ? session.begin({ token, accountId }) : awaitCode(email));
  },

  async byCode(body: { email: string; code: string }) {
    await session.begin(await api(signInApi.byCode, { body }));
    await awaitCode(null);
  },

  giveUpCode: () => awaitCode(null),

  async resumeCode() {
    const awaited = await awaitedCode.read();
    state.setState({ codeSentTo: awaited && awaited.until > Date.now() ? awaited.email : null });
  },

  async byProvider() {
    const { url, secret } = await api(signInApi.startSocial, { body: { from: socialSignIn.from } });
    await finishSocial(await socialSignIn.visit(url, secret));
  },

  /** Completes a sign-in whose provider has just sent the browser back. */
  resumeProvider: () => finishSocial(socialSignIn.takeReturn()),
};
