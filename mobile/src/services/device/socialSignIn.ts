import { APP_RETURN_URL } from '@cma/core/api/signIn.ts';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { SocialSignIn } from './socialSignIn.types.ts';

export const socialSignIn: SocialSignIn = {
  from: 'app',
  async visit(url, secret) {
    const result = await openAuthSessionAsync(url, APP_RETURN_URL);
    return result.type === 'success' ? { query: /\?[^#]*/.exec(result.url)?.[0] ?? '', secret } : null;
  },
  takeReturn: () => null,
};
