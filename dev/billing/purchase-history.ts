import type { StoreTransaction } from '@wellmet/core';
import type { SignedTransaction } from '@wellmet/mobile/modules/store-purchases/types';
import { createSerialQueue } from '@wellmet/mobile/src/client/async/serial-queue';
import type { Clock } from '@wellmet/mobile/src/client/services/clock';
import type { KeyValueStorage } from '@wellmet/mobile/src/client/services/key-value-storage';
import { signTestTransaction } from './sign-test-transaction';

const STORAGE_KEY = 'fakeStore/purchaseHistory';

export type UnsignedTransaction = Omit<StoreTransaction, 'signedDate'>;

export interface PurchaseHistoryEntry extends SignedTransaction {
  payload: StoreTransaction;
  isFinished: boolean;
}

/** The transactions of one fake Apple Account, oldest first. */
export function createPurchaseHistory(storage: KeyValueStorage, clock: Clock) {
  const enqueue = createSerialQueue();

  async function readEntries(): Promise<PurchaseHistoryEntry[]> {
    return JSON.parse((await storage.readText(STORAGE_KEY)) ?? '[]');
  }

  function writeEntries(entries: PurchaseHistoryEntry[]) {
    return storage.writeEntries([[STORAGE_KEY, JSON.stringify(entries)]]);
  }

  return {
    readEntries,
    /** Signs `transaction` and stores it as the latest. A known `replacedId` replaces that entry. */
    saveTransaction: (transaction: UnsignedTransaction, replacedId?: string) =>
      enqueue(async (): Promise<SignedTransaction> => {
        const entries = await readEntries();
        const id = replacedId ?? String(entries.length + 1);
        // A virtual clock may not have moved, and the server orders versions by signedDate.
        const signedDate = Math.max(
          clock.getNowMs(),
          (entries.at(-1)?.payload.signedDate ?? 0) + 1,
        );
        const payload = { ...transaction, signedDate };
        const jws = signTestTransaction(payload);
        await writeEntries([
          ...entries.filter((entry) => entry.id !== id),
          { id, jws, payload, isFinished: false },
        ]);
        return { id, jws };
      }),
    finishTransaction: (id: string) =>
      enqueue(async () => {
        const entries = await readEntries();
        await writeEntries(
          entries.map((entry) => (entry.id === id ? { ...entry, isFinished: true } : entry)),
        );
      }),
  };
}
