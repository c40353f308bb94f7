import type { z } from 'zod';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Part of every key. A change to what is stored needs a migration from this version. */
const FORMAT = 'cma.v1';

/**
 * One account's data on the device. Each value has a key of its own, so damage to one spares the rest.
 * A value that cannot be read is null. A write never rejects: a failure goes to `onWriteFailure`.
 */
export function openAccountStorage(device: KeyValueStore, accountId: string, onWriteFailure: () => void) {
  const root = `${FORMAT}/${accountId}/`;
  let closed = false;

  async function namesUnder(folder: string): Promise<string[]> {
    const keys = await device.getAllKeys();
    return keys.filter((key) => key.startsWith(root + folder)).map((key) => key.slice((root + folder).length));
  }

  function slot<Schema extends z.ZodType>(name: string, schema: Schema) {
    const change = async (write: () => Promise<void>) => (closed ? undefined : write().catch(onWriteFailure));
    return {
      read: (): Promise<z.output<Schema> | null> =>
        device
          .getItem(root + name)
          .then((text) => (text === null ? null : schema.parse(JSON.parse(text))))
          .catch(() => null),
      write: (value: z.output<Schema>) => change(() => device.setItem(root + name, JSON.stringify(value))),
      remove: () => change(() => device.removeItem(root + name)),
    };
  }

  function folder<Schema extends z.ZodType>(name: string, schema: Schema) {
    const item = (id: string) => slot(`${name}/${id}`, schema);
    return {
      item,
      readAll: async () =>
        Promise.all((await namesUnder(`${name}/`)).map(async (id) => ({ id, value: await item(id).read() }))),
    };
  }

  return {
    slot,
    folder,
    async erase() {
      await Promise.all((await namesUnder('')).map((name) => device.removeItem(root + name)));
    },
    /** After this a late reply can write nothing. */
    close() {
      closed = true;
    },
  };
}

export type AccountStorage = ReturnType<typeof openAccountStorage>;
