import { SOCIAL_CALLBACK_PATH } from '@cma/core/api/signIn.ts';
import type { SocialSignIn } from './socialSignIn.types.ts';

const KEY = 'cma.socialSecret';

export const socialSignIn: SocialSignIn = {
  from: 'web',
  async visit(url, secret) {
    sessionStorage.setItem(KEY, secret);
    location.assign(url);
    return null;
  },
  takeReturn() {
    if (location.pathname !== SOCIAL_CALLBACK_PATH) return null;
    const reply = { query: location.search, secret: sessionStorage.getItem(KEY) ?? '' };
    sessionStorage.removeItem(KEY);
    history.replaceState(null, '', '/');
    return reply;
  },
};
