import type { Api } from '../services/api/client.ts';
import type { Billing } from '../services/billing.ts';
import type { AccountStorage } from '../services/storage/accountStorage.ts';

/** All that one account's stores may touch. Nothing here is shared with another account. */
export interface AccountServices {
  api: Api;
  storage: AccountStorage;
  billing: Billing;
  newId(): string;
  now(): Date;
}
