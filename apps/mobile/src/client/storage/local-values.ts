import { parseJson } from '@wellmet/core';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialQueue } from '../async/serial-queue';
import type { StorageEntry } from '../services/key-value-storage';
import type { AccountStorage } from './account-storage';

const KEY_PREFIX = 'local/';

/** Declares a per-account value that sync never copies: a preference, cache or saved game. */
export interface LocalValue<Value> {
  /** Part of the storage key. */
  name: string;
  schema: z.ZodType<Value>;
  /** Used while nothing valid is stored. */
  defaultValue: Value;
}

export interface LocalValues {
  getStore<Value>(definition: LocalValue<Value>): StoreApi<{ value: Value }>;
  get<Value>(definition: LocalValue<Value>): Value;
  set<Value>(definition: LocalValue<Value>, value: Value): Promise<void>;
  /** Applies `edit` to the latest value, inside the write queue. */
  update<Value>(definition: LocalValue<Value>, edit: (value: Value) => Value): Promise<void>;
}

export function defineLocalValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): LocalValue<Value> {
  return { name, schema, defaultValue };
}

export function createLocalValues(
  storage: AccountStorage,
  entries: readonly StorageEntry[],
): LocalValues {
  const loadedTextByKey = new Map(entries.filter(([key]) => key.startsWith(KEY_PREFIX)));
  const storesByName = new Map<string, StoreApi<{ value: unknown }>>();
  const enqueue = createSerialQueue();

  function getStore<Value>({ name, schema, defaultValue }: LocalValue<Value>) {
    if (!storesByName.has(name)) {
      const result = schema.safeParse(parseJson(loadedTextByKey.get(KEY_PREFIX + name) ?? ''));
      const value: unknown = result.success ? result.data : defaultValue;
      storesByName.set(
        name,
        createStore(() => ({ value })),
      );
    }
    return storesByName.get(name) as StoreApi<{ value: Value }>;
  }

  function update<Value>(definition: LocalValue<Value>, edit: (value: Value) => Value) {
    return enqueue(async () => {
      const store = getStore(definition);
      const value = edit(store.getState().value);
      await storage.writeEntries([[KEY_PREFIX + definition.name, JSON.stringify(value ?? null)]]);
      store.setState({ value });
    });
  }

  return {
    getStore,
    get: (definition) => getStore(definition).getState().value,
    set: (definition, value) => update(definition, () => value),
    update,
  };
}
