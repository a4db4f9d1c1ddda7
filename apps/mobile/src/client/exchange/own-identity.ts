import {
  applyLocalEdit,
  createX25519KeyPair,
  findOldestIdentity,
  toIsoDateTime,
  type Identity,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

/** Creates the key pair on first use, so that a new phone can restore the account's key first. */
export async function getOrCreateIdentity(account: AccountContext): Promise<Identity> {
  const { clock, random } = account.services;
  const { identities } = account.records;
  const storedIdentity = findOldestIdentity(identities.getAll());
  if (storedIdentity) return storedIdentity;

  const identity: Identity = {
    id: random.createUuid(),
    createdAt: toIsoDateTime(clock.getNowMs()),
    ...createX25519KeyPair(random),
  };
  // Checked again inside the write queue, so that concurrent calls store one identity.
  await identities.writeRecords(() =>
    identities.getAll().length > 0 ? [] : [[identity.id, applyLocalEdit(undefined, identity)]],
  );
  return findOldestIdentity(identities.getAll()) ?? identity;
}
