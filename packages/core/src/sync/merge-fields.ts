import { getTagKey } from '../connections/tags';
import { isSameJson, TEXT_SEPARATORS, type MergeInput, type SyncValue } from './sync-value';

/**
 * Merges field by field, unknown fields included. Where both sides changed a field, private text
 * keeps both versions, arrays merge as sets, and any other field takes the remote value.
 */
export function mergeFields<Value extends SyncValue>({
  base,
  local,
  remote,
}: MergeInput<Value>): Value {
  const entries = Object.keys({ ...remote, ...local }).map((name) => [
    name,
    mergeField(name, { base: base?.[name], local: local[name], remote: remote[name] }),
  ]);
  return Object.fromEntries(entries);
}

export function mergeField(
  fieldName: string,
  { base, local, remote }: MergeInput<unknown>,
): unknown {
  if (isSameField(local, remote) || isSameField(local, base)) return remote;
  if (isSameField(remote, base)) return local;

  const separator = TEXT_SEPARATORS.get(fieldName);
  if (separator !== undefined) {
    return mergeText(toText(base), toText(local), toText(remote), separator);
  }
  if (Array.isArray(local) && Array.isArray(remote)) {
    return mergeSets(Array.isArray(base) ? base : [], local, remote);
  }
  return remote;
}

/** An absent field equals an empty one, so that without a base the side with a value wins. */
function isSameField(first: unknown, second: unknown): boolean {
  const isEmpty = (value: unknown) =>
    value === undefined || value === '' || (Array.isArray(value) && value.length === 0);
  return (isEmpty(first) && isEmpty(second)) || isSameJson(first, second);
}

function toText(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

/** Appends to `remote` what only `local` added. Text that one side removed may therefore remain. */
function mergeText(base: string, local: string, remote: string, separator: string): string {
  if (startsWithWords(local, remote)) return local;
  if (startsWithWords(remote, local)) return remote;
  const remoteLines = new Set(listAddedLines(base, remote).filter(Boolean));
  const missingLines = listAddedLines(base, local).filter((line) => !remoteLines.has(line));
  const missingText = missingLines.join('\n').trim();
  return missingText ? remote + separator + missingText : remote;
}

/** "team" does not start with the word "tea". */
function startsWithWords(text: string, prefix: string): boolean {
  return prefix === '' || (text.startsWith(prefix) && /\s/.test(text.charAt(prefix.length)));
}

function listAddedLines(base: string, text: string): string[] {
  if (startsWithWords(text, base)) return text.slice(base.length).split('\n');
  const baseLines = new Set(base.split('\n'));
  return text.split('\n').filter((line) => !baseLines.has(line));
}

/** Applies the local additions and removals to `remote`. */
function mergeSets(base: unknown[], local: unknown[], remote: unknown[]): unknown[] {
  const normalizeItem = (item: unknown) => (typeof item === 'string' ? getTagKey(item) : item);
  const hasItem = (items: unknown[], item: unknown) =>
    items.some((candidate) => isSameJson(normalizeItem(candidate), normalizeItem(item)));
  return [
    ...remote.filter((item) => hasItem(local, item) || !hasItem(base, item)),
    ...local.filter((item) => !hasItem(remote, item) && !hasItem(base, item)),
  ];
}
