import { CodedError, getErrorCode } from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  eraseLocalData,
  resumeErasure,
  type ErasureScope,
} from '../account-deletion/erase-local-data';
import { startAccount, type Account } from '../account/account';
import { loadAccountContext } from '../account/account-context';
import { clearNotifications } from '../reminders/clear-notifications';
import type { SignInProvider } from '../services/platform-sign-in';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/subscription';
import { authenticateUser } from './authenticate-user';
import { deleteStoredSession, readStoredSession, writeStoredSession } from './stored-session';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; account: Account; providerDisplayName?: string }
  | { status: 'erased'; scope: ErasureScope }
  | { status: 'failed'; cause: 'newerFormat' | 'erasureFailed' | 'storage' };

/** Who is signed in on this app instance, and that user's open account. */
export interface Session {
  store: StoreApi<SessionState>;
  /** Opens the stored session from local data alone. The result closes the account. */
  start(): Unsubscribe;
  reload(): Promise<void>;
  /** Rejects as `authenticateUser` does. */
  signIn(provider: SignInProvider): Promise<void>;
  /** Renews the server session of the open account. Another account rejects with `otherAccount`. */
  reauthenticate(provider: SignInProvider): Promise<void>;
  /** Closes the account and keeps its data on the phone. */
  signOut(): Promise<void>;
  /** Closes the account and deletes its data from the phone. A failure shows in `store`. */
  eraseAccount(scope: ErasureScope): Promise<void>;
}

export function createSession(services: Services): Session {
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  /** Incremented on every close, so that a superseded load starts no account. */
  let generation = 0;

  function getAccount(): Account | undefined {
    const state = store.getState();
    return state.status === 'signedIn' ? state.account : undefined;
  }

  function closeAccount(status: 'loading' | 'signedOut') {
    generation += 1;
    getAccount()?.close();
    store.setState({ status }, true);
  }

  async function reload() {
    closeAccount('loading');
    const loadGeneration = generation;
    try {
      const scope = await resumeErasure(services);
      if (loadGeneration !== generation) return;
      if (scope) return store.setState({ status: 'erased', scope }, true);

      const storedSession = await readStoredSession(services.keyValueStorage);
      const context = storedSession && (await loadAccountContext(services, storedSession.userId));
      if (loadGeneration !== generation) return;
      if (!context) return store.setState({ status: 'signedOut' }, true);
      const account = startAccount(context);
      store.setState(
        { status: 'signedIn', account, providerDisplayName: storedSession.displayName },
        true,
      );
    } catch (error) {
      const code = getErrorCode(error);
      const cause = code === 'newerFormat' || code === 'erasureFailed' ? code : 'storage';
      if (loadGeneration === generation) store.setState({ status: 'failed', cause }, true);
    }
  }

  return {
    store,
    reload,
    start() {
      // Exports hold private notes. The next launch repeats a failed deletion.
      services.shareSheet.deleteSharedFiles().catch(() => undefined);
      void reload();
      return () => closeAccount('loading');
    },
    async signIn(provider) {
      const user = await authenticateUser(services, provider);
      if (!user) return;
      await writeStoredSession(services.keyValueStorage, user);
      await reload();
    },
    async reauthenticate(provider) {
      const user = await authenticateUser(services, provider);
      if (!user || user.userId === getAccount()?.userId) return;
      await services.auth.signOut();
      throw new CodedError('otherAccount', `userId ${user.userId} is not the open account`);
    },
    async signOut() {
      await deleteStoredSession(services.keyValueStorage);
      closeAccount('signedOut');
      await Promise.all([clearNotifications(services), services.auth.signOut()]);
    },
    async eraseAccount(scope) {
      const account = getAccount();
      if (!account) return;
      closeAccount('loading');
      try {
        await eraseLocalData(account, scope);
        store.setState({ status: 'erased', scope }, true);
      } catch {
        store.setState({ status: 'failed', cause: 'erasureFailed' }, true);
      }
    },
  };
}
