import type { Instant } from './columns.ts';

export interface SignInTables {
  /** The latest code for an email, which need not have an account. */
  signInCodes: { emailHash: string; codeHash: string; tries: number; expiresAt: Instant };
  /** Who an OpenID Connect provider says that an account is. It holds even if their email there changes. */
  identities: { issuer: string; subject: string; accountId: string };
}
