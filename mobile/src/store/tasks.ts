import type { AccountParts, AccountServices } from './accountServices.ts';

export function createTasks(_services: AccountServices, _parts: AccountParts) {
  return { async load() {} };
}
