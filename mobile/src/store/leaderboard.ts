import type { AccountParts, AccountServices } from './accountServices.ts';

export function createLeaderboard(_services: AccountServices, _parts: AccountParts) {
  return { async load() {} };
}
