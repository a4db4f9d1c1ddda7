import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage, StorageEntry } from '../client/services/key-value-storage';

export function createKeyValueStorage(): KeyValueStorage {
  return {
    async readEntries(keyPrefix) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const entries: readonly (readonly [string, string | null])[] =
        await AsyncStorage.multiGet(keys);
      return entries.filter((entry): entry is StorageEntry => entry[1] !== null);
    },
    readText: (key) => AsyncStorage.getItem(key),
    // AsyncStorage rejects an empty batch.
    async writeEntries(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async deleteKeys(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
