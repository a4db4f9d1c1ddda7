import { createStore, del, entries, set } from 'idb-keyval';
import { createFakeDisk, type FakeDisk } from '../fakes/fake-storage';

/** A Map that mirrors its changes to IndexedDB. */
async function loadPersistentMap<Value>(databaseName: string): Promise<Map<string, Value>> {
  const store = createStore(databaseName, 'entries');
  const map = new Map(await entries<string, Value>(store));
  return Object.assign(map, {
    set(key: string, value: Value) {
      void set(key, value, store);
      return Map.prototype.set.call(map, key, value);
    },
    delete(key: string) {
      void del(key, store);
      return Map.prototype.delete.call(map, key);
    },
  });
}

/** A phone's storage that survives a page reload. */
export async function loadPersistentDisk(phoneName: string): Promise<FakeDisk> {
  return {
    ...createFakeDisk(),
    entries: await loadPersistentMap(`${phoneName}-entries`),
    files: await loadPersistentMap(`${phoneName}-files`),
  };
}
