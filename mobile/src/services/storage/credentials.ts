import { credentials } from '@cma/core/api/signIn.ts';
import { z } from 'zod';
import { secrets } from '../device/secrets';

/** Reads as null also when it cannot be read, as after a phone is restored from a backup. */
const secret = <Schema extends z.ZodType>(key: string, schema: Schema) => ({
  read: (): Promise<z.output<Schema> | null> =>
    secrets
      .getItem(key)
      .then((text) => schema.nullable().parse(JSON.parse(text ?? 'null')))
      .catch(() => null),
  write: (value: z.output<Schema>) => secrets.setItem(key, JSON.stringify(value)),
  remove: () => secrets.removeItem(key),
});

export const savedCredentials = secret('cma.v1.credentials', credentials);

/** Signed out while the server was out of reach. */
export const tokensToRevoke = secret('cma.v1.toRevoke', z.array(z.string()));

/** The code that the student has gone to their mail for, during which the system may close the app. */
export const awaitedCode = secret('cma.v1.awaitedCode', z.object({ email: z.string(), until: z.number() }));
