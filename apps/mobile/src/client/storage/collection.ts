import {
  applyLocalEdit,
  createStoredRecordSchema,
  parseJson,
  type StoredRecord,
} from '@wellmet/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialQueue } from '../async/serial-queue';
import type { StorageEntry } from '../services/key-value-storage';
import type { AccountStorage } from './account-storage';

export type RecordsById<Value> = ReadonlyMap<string, StoredRecord<Value>>;
export type RecordChange<Value> = readonly [id: string, record: StoredRecord<Value>];

export interface CollectionState<Value> {
  /** Includes tombstones. */
  recordsById: RecordsById<Value>;
  /** In no particular order. An unchanged value keeps its object identity. */
  values: readonly Value[];
}

/** Records of one kind. Writes run one at a time and reach `store` only once they are stored. */
export interface Collection<Value> {
  store: StoreApi<CollectionState<Value>>;
  /** Records that failed to parse at load. Their text stays in storage. */
  unreadableCount: number;
  get(id: string): Value | undefined;
  getAll(): readonly Value[];
  save(value: Value): Promise<void>;
  saveMany(values: readonly Value[]): Promise<void>;
  /**
   * Applies `edit` to the latest value, so concurrent edits do not overwrite each other. Writes
   * nothing when the record does not exist or `edit` returns its argument.
   */
  update(id: string, edit: (value: Value) => Value): Promise<void>;
  updateMany(ids: readonly string[], edit: (value: Value) => Value): Promise<void>;
  delete(id: string): Promise<void>;
  deleteMany(ids: readonly string[]): Promise<void>;
  /** Writes whole records, sync state included. `getChanges` runs inside the write queue. */
  writeRecords(
    getChanges: (recordsById: RecordsById<Value>) => RecordChange<Value>[],
  ): Promise<void>;
}

export function createCollection<Value extends { id: string }>(
  storage: AccountStorage,
  entries: readonly StorageEntry[],
  name: string,
  valueSchema: z.ZodType<Value>,
): Collection<Value> {
  const keyPrefix = `records/${name}/`;
  const { loadedRecords, unreadableTextById } = parseRecords(entries, keyPrefix, valueSchema);
  const store = createStore(() => createState(loadedRecords));
  const enqueue = createSerialQueue();

  /** Copies unreadable text aside before a new record with the same id replaces it. */
  async function preserveUnreadableRecords(changes: RecordChange<Value>[]) {
    for (const [id] of changes) {
      const text = unreadableTextById.get(id);
      if (text === undefined) continue;
      await storage.writeEntries([[`unreadable/${name}/${id}`, text]]);
      unreadableTextById.delete(id);
    }
  }

  const writeRecords: Collection<Value>['writeRecords'] = (getChanges) =>
    enqueue(async () => {
      const changes = getChanges(store.getState().recordsById);
      if (changes.length === 0) return;
      await preserveUnreadableRecords(changes);
      await storage.writeEntries(
        changes.map(([id, record]) => [keyPrefix + id, JSON.stringify(record)]),
      );
      const recordsById = new Map(store.getState().recordsById);
      for (const [id, record] of changes) recordsById.set(id, record);
      store.setState(createState(recordsById));
    });

  function saveMany(values: readonly Value[]) {
    return writeRecords((recordsById) =>
      values.map((value) => [value.id, applyLocalEdit(recordsById.get(value.id), value)]),
    );
  }

  function editExisting(ids: readonly string[], edit: (value: Value) => Value | null) {
    return writeRecords((recordsById) =>
      ids.flatMap((id): RecordChange<Value>[] => {
        const record = recordsById.get(id);
        if (!record?.value) return [];
        const value = edit(record.value);
        return value === record.value ? [] : [[id, applyLocalEdit(record, value)]];
      }),
    );
  }

  return {
    store,
    unreadableCount: unreadableTextById.size,
    get: (id) => store.getState().recordsById.get(id)?.value ?? undefined,
    getAll: () => store.getState().values,
    save: (value) => saveMany([value]),
    saveMany,
    update: (id, edit) => editExisting([id], edit),
    updateMany: editExisting,
    delete: (id) => editExisting([id], () => null),
    deleteMany: (ids) => editExisting(ids, () => null),
    writeRecords,
  };
}

function createState<Value>(recordsById: RecordsById<Value>): CollectionState<Value> {
  const values: Value[] = [];
  recordsById.forEach(({ value }) => {
    if (value !== null) values.push(value);
  });
  return { recordsById, values };
}

function parseRecords<Value>(
  entries: readonly StorageEntry[],
  keyPrefix: string,
  valueSchema: z.ZodType<Value>,
) {
  /** Compiled on first use, so that an empty collection adds nothing to the launch time. */
  let recordSchema: z.ZodType<StoredRecord<Value>> | undefined;
  const loadedRecords = new Map<string, StoredRecord<Value>>();
  const unreadableTextById = new Map<string, string>();
  for (const [key, text] of entries.filter((entry) => entry[0].startsWith(keyPrefix))) {
    const id = key.slice(keyPrefix.length);
    recordSchema ??= z.compile(createStoredRecordSchema(valueSchema));
    const result = recordSchema.safeParse(parseJson(text));
    if (result.success) loadedRecords.set(id, result.data);
    else unreadableTextById.set(id, text);
  }
  return { loadedRecords, unreadableTextById };
}
