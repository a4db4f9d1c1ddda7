import { deepEqual } from 'fast-equals';

/** A value of any collection, as the generic sync code sees it. */
export interface SyncValue {
  id: string;
  [fieldName: string]: unknown;
}

/** Both sides of a three-way merge and their common ancestor, which is undefined if none exists. */
export interface MergeInput<Value> {
  base: Value | undefined;
  local: Value;
  remote: Value;
}

/** The fields, in any collection, that hold private text, and what joins two versions of each. */
export const TEXT_SEPARATORS: ReadonlyMap<string, string> = new Map([
  ['notes', '\n\n'],
  ['note', '\n\n'],
  ['reason', '\n\n'],
  ['metPlace', ' / '],
]);

/** Compares as stored: key order and properties set to undefined make no difference. */
export function isSameJson(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (typeof first !== 'object' || typeof second !== 'object') return false;
  return deepEqual(JSON.parse(JSON.stringify(first)), JSON.parse(JSON.stringify(second)));
}

/** True when `value` has private text or an interaction that `base` lacks. */
export function hasNewContent(base: SyncValue | null, value: SyncValue): boolean {
  return [...TEXT_SEPARATORS.keys(), 'lastInteractionAt'].some(
    (fieldName) => Boolean(value[fieldName]) && value[fieldName] !== base?.[fieldName],
  );
}
