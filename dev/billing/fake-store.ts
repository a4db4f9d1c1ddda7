import { CodedError, DAY_MS, STORE_BUNDLE_ID, STORE_PRODUCT_IDS } from '@wellmet/core';
import type { StoreErrorCode, StorePurchases } from '@wellmet/mobile/modules/store-purchases/types';
import type { Clock } from '@wellmet/mobile/src/client/services/clock';
import type { KeyValueStorage } from '@wellmet/mobile/src/client/services/key-value-storage';
import { createEmitter } from '../fakes/emitter';
import {
  createPurchaseHistory,
  type PurchaseHistoryEntry,
  type UnsignedTransaction,
} from './purchase-history';

const PRODUCTS = [
  { id: STORE_PRODUCT_IDS.monthly, price: 4.99, periodDays: 30, trialDays: 0 },
  { id: STORE_PRODUCT_IDS.yearly, price: 39.99, periodDays: 365, trialDays: 7 },
];

/** Stands in for the store-purchases module. A subscription renews only when told to. */
export interface FakeStore extends StorePurchases {
  purchaseOutcome: 'purchased' | StoreErrorCode;
  /** Even when true, only the first purchase gets the trial. */
  isTrialOffered: boolean;
  readHistory(): Promise<PurchaseHistoryEntry[]>;
  /** Each of these four does nothing without a purchase to apply to. */
  approvePendingPurchase(): Promise<void>;
  renewSubscription(): Promise<void>;
  expireSubscription(): Promise<void>;
  refundSubscription(): Promise<void>;
}

interface FakeStoreOptions {
  clock: Clock;
  storage: KeyValueStorage;
  /** One round trip to the store. */
  sendRequest(): Promise<void>;
}

function getProduct(productId: string) {
  const product = PRODUCTS.find(({ id }) => id === productId);
  if (!product) throw new CodedError('storeFailed', `the store has no productId ${productId}`);
  return product;
}

export function createFakeStore({ clock, storage, sendRequest }: FakeStoreOptions): FakeStore {
  const history = createPurchaseHistory(storage, clock);
  const updates = createEmitter();
  let pendingTransaction: UnsignedTransaction | undefined;

  const readLatestEntry = async () => (await history.readEntries()).at(-1);
  const isEligibleForTrial = async () => store.isTrialOffered && !(await readLatestEntry());

  async function createTransaction(
    productId: string,
    appAccountToken: string,
  ): Promise<UnsignedTransaction> {
    const { id, periodDays, trialDays } = getProduct(productId);
    const isTrial = trialDays > 0 && (await isEligibleForTrial());
    const previous = (await readLatestEntry())?.payload;
    const nowMs = clock.getNowMs();
    return {
      bundleId: STORE_BUNDLE_ID,
      productId: id,
      environment: 'Sandbox',
      originalTransactionId: previous?.originalTransactionId ?? `${appAccountToken}-${nowMs}`,
      appAccountToken,
      offerDiscountType: isTrial ? 'FREE_TRIAL' : undefined,
      purchaseDate: nowMs,
      expiresDate: nowMs + (isTrial ? trialDays : periodDays) * DAY_MS,
    };
  }

  async function deliverUpdate(transaction: UnsignedTransaction, replacedId?: string) {
    await history.saveTransaction(transaction, replacedId);
    updates.emit();
  }

  async function amendLatestTransaction(changes: Partial<UnsignedTransaction>) {
    const latest = await readLatestEntry();
    if (latest) await deliverUpdate({ ...latest.payload, ...changes }, latest.id);
  }

  const store: FakeStore = {
    purchaseOutcome: 'purchased',
    isTrialOffered: true,
    async getProducts(productIds) {
      await sendRequest();
      const isEligible = await isEligibleForTrial();
      return productIds.map(getProduct).map(({ id, price, trialDays }) => ({
        id,
        price,
        displayPrice: `$${price}`,
        freeTrial: isEligible && trialDays > 0 ? { count: trialDays, unit: 'day' } : undefined,
      }));
    },
    async purchaseProduct(productId, appAccountToken) {
      await sendRequest();
      const transaction = await createTransaction(productId, appAccountToken);
      if (store.purchaseOutcome === 'purchased') return history.saveTransaction(transaction);
      if (store.purchaseOutcome === 'pending') pendingTransaction = transaction;
      throw new CodedError(store.purchaseOutcome, `purchaseOutcome is ${store.purchaseOutcome}`);
    },
    async getTransactions() {
      const entries = await history.readEntries();
      return entries.filter((entry) => !entry.isFinished || entry === entries.at(-1));
    },
    finishTransaction: history.finishTransaction,
    syncTransactions: sendRequest,
    addListener: (_eventName, listener) => ({ remove: updates.subscribe(listener) }),
    readHistory: history.readEntries,
    async approvePendingPurchase() {
      if (pendingTransaction) await deliverUpdate(pendingTransaction);
      pendingTransaction = undefined;
    },
    async renewSubscription() {
      const previous = (await readLatestEntry())?.payload;
      if (!previous) return;
      const periodStartMs = Math.max(clock.getNowMs(), previous.expiresDate);
      await deliverUpdate({
        ...previous,
        offerDiscountType: undefined,
        revocationDate: undefined,
        purchaseDate: clock.getNowMs(),
        expiresDate: periodStartMs + getProduct(previous.productId).periodDays * DAY_MS,
      });
    },
    expireSubscription: () => amendLatestTransaction({ expiresDate: clock.getNowMs() }),
    refundSubscription: () => amendLatestTransaction({ revocationDate: clock.getNowMs() }),
  };
  return store;
}
