import { randomUUID } from 'node:crypto';
import { createApi } from '../../../src/services/api/client.ts';
import { localBilling } from '../../../src/services/billing.ts';
import { openAccountStorage } from '../../../src/services/storage/accountStorage.ts';
import { openAccount } from '../../../src/store/account.ts';

/** A stand-in for AsyncStorage. */
export function memoryStore(values = new Map()) {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/**
 * The app's real stores against a real server, on the server's clock. Set `network` to stand between the two.
 * Launching again closes the app first and keeps what it stored.
 */
export function aPhone(server, device = memoryStore()) {
  let close = () => {};
  const phone = {
    device,
    online: true,
    writeFailures: 0,
    network: (url, init) => fetch(url, init),
    async launch({ id, token }) {
      close();
      let running = true;
      const storage = openAccountStorage(device, id, () => (phone.writeFailures += 1));
      close = () => {
        running = false;
        storage.close();
      };
      const send = async (url, init) => {
        if (!phone.online || !running) throw new TypeError('Network request failed');
        return phone.network(url, init);
      };
      const api = createApi({ serverUrl: server.url, token, send });
      return openAccount({ api, storage, billing: localBilling(api), newId: randomUUID, now: server.clock.now });
    },
  };
  return phone;
}
