import type { AccountParts, AccountServices } from './accountServices.ts';

export function createSettings(_services: AccountServices, _parts: AccountParts) {
  return { async load() {} };
}
