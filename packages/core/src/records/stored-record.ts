import { z } from 'zod';

/** A value with the state that sync needs, so that sync has no queue of its own. */
export interface StoredRecord<Value> {
  /** Null in a tombstone. */
  value: Value | null;
  /** The last synced value, kept only while an edit is unsent: the base of a three-way merge. */
  baseValue: Value | null;
  /** 0 until the record has been uploaded. */
  serverRevision: number;
  isPending: boolean;
  isDeleted: boolean;
  /** Values sent as `serverRevision + 1` without a response. The server accepts at most one. */
  unconfirmedWrites?: { id: string; value: Value | null }[];
}

export function createStoredRecordSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<StoredRecord<Value>> {
  return z.looseObject({
    value: valueSchema.nullable(),
    baseValue: valueSchema.nullable(),
    serverRevision: z.number(),
    isPending: z.boolean(),
    isDeleted: z.boolean(),
    unconfirmedWrites: z
      .array(z.object({ id: z.string(), value: valueSchema.nullable() }))
      .optional(),
  });
}

/** The record after a local edit. A null `value` gives a tombstone, which holds no user data. */
export function applyLocalEdit<Value>(
  previous: StoredRecord<Value> | undefined,
  value: Value | null,
): StoredRecord<Value> {
  const syncedValue = previous?.isPending ? previous.baseValue : (previous?.value ?? null);
  return {
    ...previous,
    value,
    baseValue: value === null ? null : syncedValue,
    serverRevision: previous?.serverRevision ?? 0,
    isPending: true,
    isDeleted: value === null,
    unconfirmedWrites: previous?.unconfirmedWrites?.map((write) =>
      value === null ? { id: write.id, value: null } : write,
    ),
  };
}
