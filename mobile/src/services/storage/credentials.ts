import { credentials, type Credentials } from '@cma/core/api/signIn.ts';
import { secrets } from '../device/secrets';

const KEY = 'cma.v1.credentials';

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
