import {
  createExchangeNonce,
  isNonceValid,
  NONCE_ROTATION_MS,
  type ExchangePayload,
} from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountContext } from '../account/account-context';
import type { DiscoverableMode } from '../nearby/discoverable-mode';
import type { Unsubscribe } from '../services/subscription';
import { getOrCreateIdentity } from './own-identity';

interface ExchangeCodeState {
  /** Defined only while a scan of it can succeed. */
  payload?: ExchangePayload;
  /** The identity key could not be stored. */
  hasFailed?: boolean;
}

/** The QR codes that this phone issues. */
export interface ExchangeCodes {
  store: StoreApi<ExchangeCodeState>;
  /** Issues a code every 60 s while the phone advertises, until the result is called. */
  startRotation(): Unsubscribe;
  /** Issues a code now, for example after a failure. */
  rotateCode(): Promise<void>;
  /** Newest first. */
  getValidNonces(): string[];
  stop(): void;
}

export function createExchangeCodes(
  account: AccountContext,
  discoverable: DiscoverableMode,
): ExchangeCodes {
  const { clock, random } = account.services;
  const store = createStore<ExchangeCodeState>(() => ({}));
  const viewers = new Set<symbol>();
  let issuedNonces: { nonce: string; issuedAtMs: number }[] = [];
  let cancelRotation: Unsubscribe | undefined;

  const canIssue = () => viewers.size > 0 && discoverable.store.getState().advertising === 'active';

  function deleteExpiredNonces() {
    issuedNonces = issuedNonces.filter(({ issuedAtMs }) =>
      isNonceValid(issuedAtMs, clock.getNowMs()),
    );
  }

  function publishState(state: ExchangeCodeState) {
    cancelRotation?.();
    if (state.payload) cancelRotation = clock.scheduleTimeout(rotateCode, NONCE_ROTATION_MS);
    store.setState(state, true);
  }

  function issuePayload(identityPublicKey: string): ExchangePayload {
    const nonce = createExchangeNonce(random);
    deleteExpiredNonces();
    issuedNonces.unshift({ nonce, issuedAtMs: clock.getNowMs() });
    return { type: 'exchange', userId: account.userId, nonce, identityPublicKey };
  }

  async function rotateCode() {
    if (!canIssue()) return publishState({});
    try {
      const { publicKey } = await getOrCreateIdentity(account);
      publishState(canIssue() ? { payload: issuePayload(publicKey) } : {});
    } catch {
      publishState({ hasFailed: true });
    }
  }

  const subscriptions = [
    discoverable.store.subscribe(({ status, advertising }, previous) => {
      // At the timeout, the nonces stay valid for the sessions that are already open.
      if (status !== previous.status && status !== 'timedOut') issuedNonces = [];
      if (advertising !== previous.advertising) void rotateCode();
    }),
    // Sync can deliver an older identity, which replaces the one in the code on screen.
    account.records.identities.store.subscribe(({ values }, previous) => {
      if (store.getState().payload && values.length !== previous.values.length) void rotateCode();
    }),
  ];

  return {
    store,
    rotateCode,
    startRotation() {
      const viewer = Symbol();
      viewers.add(viewer);
      void rotateCode();
      return () => {
        viewers.delete(viewer);
        if (viewers.size === 0) publishState({});
      };
    },
    getValidNonces() {
      deleteExpiredNonces();
      return issuedNonces.map(({ nonce }) => nonce);
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      viewers.clear();
      publishState({});
    },
  };
}
