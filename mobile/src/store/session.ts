import { accountApi } from '@cma/core/api/account.ts';
import { createStore } from 'zustand/vanilla';
import { t } from '../locales/i18n.ts';
import { createApi } from '../services/api/client.ts';
import { serverUrl } from '../services/api/serverUrl';
import { localBilling } from '../services/billing.ts';
import { newId } from '../services/device/ids.ts';
import { openAccountStorage } from '../services/storage/accountStorage.ts';
import { savedCredentials, type Credentials } from '../services/storage/credentials.ts';
import { deviceStore } from '../services/storage/deviceStore.ts';
import { openAccount, type Account } from './account.ts';
import { keepInSync } from './keepInSync.ts';
import { toast } from './toast.ts';

type SessionState =
  | { status: 'opening' }
  | { status: 'signedOut'; expired: boolean }
  | { status: 'signedIn'; account: Account; close(): void };

const SIGN_IN_TIMEOUT_MS = 10_000;

const state = createStore<SessionState>(() => ({ status: 'opening' }));
const anonymous = createApi({ serverUrl });

function show(next: SessionState) {
  const current = state.getState();
  if (current.status === 'signedIn') current.close();
  state.setState(next, true);
}

async function enter({ token, accountId }: Credentials) {
  let closed = false;
  const storage = openAccountStorage(deviceStore, accountId, () => toast.show(t('storageFull')));
  // The account's unsent work stays on the device, and goes out when its owner signs in again.
  function onTokenRefused() {
    if (closed) return;
    show({ status: 'signedOut', expired: true });
    void savedCredentials.remove();
  }
  const api = createApi({ serverUrl, token, onTokenRefused });
  const account = await openAccount({ api, storage, billing: localBilling(api), newId, now: () => new Date() });
  const stopSyncing = keepInSync(account);
  function close() {
    closed = true;
    stopSyncing();
    storage.close();
  }
  show({ status: 'signedIn', account, close });
}

export const session = {
  state,

  /** Opens the account that was last signed in, with no network call. */
  async resume() {
    const credentials = await savedCredentials.read();
    if (credentials) await enter(credentials);
    else show({ status: 'signedOut', expired: false });
  },

  /** Stops the account's background work, as when the app is closed. */
  suspend: () => show({ status: 'opening' }),

  async signIn(email: string) {
    const credentials = await anonymous(accountApi.signIn, { body: { email } }, SIGN_IN_TIMEOUT_MS);
    await savedCredentials.write(credentials);
    await enter(credentials);
  },
};
