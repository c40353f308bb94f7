import type { Outbox } from './outbox.ts';
import type { Study } from './study.ts';
import type { Subscription } from './subscription.ts';

/** The stores that the others build on. */
export interface AccountParts {
  outbox: Outbox;
  study: Study;
  subscription: Subscription;
}
