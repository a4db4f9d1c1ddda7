import type { CollectionName, CollectionValue, Profile } from '@wellmet/core';
import { useStore } from 'zustand';
import type { Collection } from '../../client/storage/collection';
import type { LocalValue } from '../../client/storage/local-values';
import { useAccount } from '../providers/contexts';

function useCollection<Name extends CollectionName>(name: Name): Collection<CollectionValue<Name>> {
  return useAccount().records[name];
}

/** Renders again on any change in the collection. */
export function useRecords<Name extends CollectionName>(
  name: Name,
): readonly CollectionValue<Name>[] {
  return useStore(useCollection(name).store, (state) => state.values);
}

/** Renders again only when this record changes. */
export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | undefined,
): CollectionValue<Name> | undefined {
  return useStore(useCollection(name).store, (state) =>
    id === undefined ? undefined : (state.recordsById.get(id)?.value ?? undefined),
  );
}

export function useLocalValue<Value>(definition: LocalValue<Value>): Value {
  return useStore(useAccount().localValues.getStore(definition), (state) => state.value);
}

/** Only on screens that follow Profile Setup. */
export function useOwnProfile(): Profile {
  const [profile] = useRecords('profiles');
  if (!profile) throw new Error('the profiles collection is empty outside Profile Setup');
  return profile;
}
