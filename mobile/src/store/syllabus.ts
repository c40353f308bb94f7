import type { AccountParts, AccountServices } from './accountServices.ts';

export function createSyllabus(_services: AccountServices, _parts: AccountParts) {
  return { async load() {} };
}
