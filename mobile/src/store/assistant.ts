import type { AccountParts, AccountServices } from './accountServices.ts';

export function createAssistant(_services: AccountServices, _parts: AccountParts) {
  return { async load() {} };
}
