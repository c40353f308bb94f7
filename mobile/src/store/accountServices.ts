import type { Api } from '../services/api/client.ts';
import type { Billing } from '../services/billing.ts';
import type { AccountStorage } from '../services/storage/accountStorage.ts';
import type { Outbox } from './outbox.ts';
import type { Study } from './study.ts';
import type { Subscription } from './subscription.ts';

/** All that one account's stores may touch. Nothing here is shared with another account. */
export interface AccountServices {
  api: Api;
  storage: AccountStorage;
  billing: Billing;
  newId(): string;
  now(): Date;
}

/** The stores that the others build on. */
export interface AccountParts {
  outbox: Outbox;
  study: Study;
  subscription: Subscription;
}
