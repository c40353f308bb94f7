import { accountApi } from '@cma/core/api/account.ts';
import type { Credentials } from '@cma/core/api/signIn.ts';
import { createStore } from 'zustand/vanilla';
import { t } from '../locales/i18n.ts';
import { createApi } from '../services/api/client.ts';
import { failedWith } from '../services/api/failure.ts';
import { serverUrl } from '../services/api/serverUrl';
import { localBilling } from '../services/billing.ts';
import { crashReports } from '../services/crashReports/crashReports.ts';
import { resetAddress } from '../services/device/address';
import { newId } from '../services/device/ids.ts';
import { openAccountStorage } from '../services/storage/accountStorage.ts';
import { savedCredentials } from '../services/storage/credentials.ts';
import { deviceStore } from '../services/storage/deviceStore.ts';
import { openAccount, type Account } from './account.ts';
import { keepInSync } from './keepInSync.ts';
import { cancelReminders, keepReminders } from './reminders.ts';
import { revoke } from './revocation.ts';
import { toast } from './toast.ts';

/** Why the student is at Welcome, where that needs saying. */
export type Farewell = 'expired' | 'deleted' | null;

interface SignedIn {
  status: 'signedIn';
  account: Account;
  close(): void;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}
type SessionState = { status: 'opening' } | { status: 'signedOut'; farewell: Farewell } | SignedIn;

const state = createStore<SessionState>(() => ({ status: 'opening' }));

function show(next: SessionState) {
  const current = state.getState();
  if (current.status === 'signedIn') current.close();
  state.setState(next, true);
}

async function enter({ token, accountId }: Credentials) {
  let closed = false;

  const storage = openAccountStorage(deviceStore, accountId, () => toast.show(t('storageFull')));
  const api = createApi({
    serverUrl,
    token,
    onFailure(endpoint, failure) {
      crashReports.noteFailure(endpoint, failure);
      if (!failedWith(failure, 'unauthorized')) return;
      void (failure.field === 'account' ? leave('deleted', 'erase') : leave('expired', 'keep'));
    },
  });

  /** Data that is kept goes out, and is shown again, only when its owner signs in again. */
  async function leave(farewell: Farewell, data: 'keep' | 'erase') {
    if (closed) return;
    close();
    await Promise.allSettled([savedCredentials.remove(), cancelReminders(), data === 'erase' && storage.erase()]);
    resetAddress();
    show({ status: 'signedOut', farewell });
  }

  async function signOut() {
    await Promise.allSettled([revoke(token)]);
    await leave(null, account.countUnsent() > 0 ? 'keep' : 'erase');
  }

  async function deleteAccount() {
    try {
      await api(accountApi.remove, {});
    } catch (error) {
      // The reply may have been lost. If the account is gone, this call says so and `onFailure` leaves.
      await Promise.allSettled([api(accountApi.me, {})]);
      if (!closed) throw error;
    }
    await leave('deleted', 'erase');
  }

  const account = await openAccount({ api, storage, billing: localBilling(api), newId, now: () => new Date() });
  const stops = [keepInSync(account), keepReminders(account), storage.close];
  function close() {
    closed = true;
    stops.splice(0).forEach((stop) => stop());
  }
  show({ status: 'signedIn', account, close, signOut, deleteAccount });
}

export const session = {
  state,

  /** Opens the account that was last signed in, with no network call. */
  async resume() {
    const credentials = await savedCredentials.read();
    if (credentials) await enter(credentials);
    else show({ status: 'signedOut', farewell: null });
  },

  /** Stops the account's background work, as when the app is closed. */
  suspend: () => show({ status: 'opening' }),

  async begin(credentials: Credentials) {
    await savedCredentials.write(credentials);
    await enter(credentials);
  },
};
