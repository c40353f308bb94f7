import { READERS, type FolderName, type SlotName, type Stored } from './storedValues.ts';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** A value that cannot be read is null. A write never rejects, and tells whether it was stored. */
export interface Slot<Value> {
  read(): Promise<Value | null>;
  write(value: NoInfer<Value>): Promise<boolean>;
}

/** Part of every key. */
const FORMAT = 'cma.v1';

/**
 * One account's data on the device. Each value has a key of its own, so damage to one spares the rest.
 * A write that fails is reported to `onWriteFailure`.
 */
export function openAccountStorage(device: KeyValueStore, accountId: string, onWriteFailure: () => void) {
  const root = `${FORMAT}/${accountId}/`;
  let closed = false;

  async function namesUnder(folder: string): Promise<string[]> {
    const keys = await device.getAllKeys();
    return keys.filter((key) => key.startsWith(root + folder)).map((key) => key.slice((root + folder).length));
  }

  function valueAt<Value>(name: string, schema: { parse(json: unknown): Value }) {
    async function change(write: () => Promise<void>): Promise<boolean> {
      if (closed) return false;
      const [{ status }] = await Promise.allSettled([write()]);
      if (status === 'rejected') onWriteFailure();
      return status === 'fulfilled';
    }
    return {
      read: (): Promise<Value | null> =>
        device
          .getItem(root + name)
          .then((text) => (text === null ? null : schema.parse(JSON.parse(text))))
          .catch(() => null),
      write: (value: Value) => change(() => device.setItem(root + name, JSON.stringify(value))),
      remove: () => change(() => device.removeItem(root + name)),
    };
  }

  function folder<Name extends FolderName>(name: Name) {
    const item = (id: string) => valueAt<Stored<Name>>(`${name}/${id}`, READERS[name]);
    const ids = () => namesUnder(`${name}/`);
    return {
      item,
      ids,
      readAll: async () => Promise.all((await ids()).map(async (id) => ({ id, value: await item(id).read() }))),
    };
  }

  return {
    slot: <Name extends SlotName>(name: Name) => valueAt<Stored<Name>>(name, READERS[name]),
    folder,
    /** A value that only an earlier release wrote. */
    retired: valueAt,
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
