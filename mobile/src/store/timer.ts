import type { AccountParts, AccountServices } from './accountServices.ts';

export function createTimer(_services: AccountServices, _parts: AccountParts) {
  return { async load() {} };
}
