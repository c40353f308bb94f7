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

const SIGN_OUT_TIMEOUT_MS = 4000;

const state = createStore<SessionState>(() => ({ status: 'opening' }));

function show(next: SessionState) {
  const current = state.getState();
  if (current.status === 'signedIn') current.close();
  state.setState(next, true);
}

async function enter({ token, accountId }: Credentials) {
  let closed = false;
  let deletionSent = false;
  const storage = openAccountStorage(deviceStore, accountId, () => toast.show(t('storageFull')));
  const api = createApi({
    serverUrl,
    token,
    onFailure(endpoint, failure) {
      crashReports.noteFailure(endpoint, failure);
      // After a deletion whose reply was lost, the refused token is the only sign that it went through.
      // Where the token had merely expired, the student has still asked for the data to go.
      if (failedWith(failure, 'unauthorized')) void leave('expired', deletionSent ? 'erase' : 'keep');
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
    // Signing out works offline too. The token then leaves the device, and expires on the server.
    await Promise.allSettled([api(accountApi.signOut, {}, SIGN_OUT_TIMEOUT_MS)]);
    await leave(null, account.outbox.state.getState().entries.length > 0 ? 'keep' : 'erase');
  }

  async function deleteAccount() {
    deletionSent = true;
    await api(accountApi.remove, {});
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
