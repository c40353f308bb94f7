import { z } from 'zod';
import { secrets } from '../device/secrets';

const KEY = 'cma.v1.credentials';
const credentials = z.object({ token: z.string(), accountId: z.string() });
export type Credentials = z.infer<typeof credentials>;

export const savedCredentials = {
  /** Null also when they cannot be read, as after a phone is restored from a backup: the student signs in again. */
  read: (): Promise<Credentials | null> =>
    secrets
      .getItem(KEY)
      .then((text) => credentials.nullable().parse(JSON.parse(text ?? 'null')))
      .catch(() => null),
  write: (value: Credentials) => secrets.setItem(KEY, JSON.stringify(value)),
  remove: () => secrets.removeItem(KEY),
};
