import {
  COLLECTION_NAMES,
  DEFAULT_CARD_THEME,
  type CardFields,
  type CollectionName,
  type CollectionValue,
} from '@wellmet/core';
import {
  loadAccountContext,
  type AccountContext,
} from '@wellmet/mobile/src/client/account/account-context';
import { getOwnProfile, saveOwnProfile } from '@wellmet/mobile/src/client/profile/own-profile';
import type { EncodedPhoto } from '@wellmet/mobile/src/client/profile/pick-photo';
import type { Services } from '@wellmet/mobile/src/client/services/services';
import { authenticateUser } from '@wellmet/mobile/src/client/session/authenticate-user';
import { writeStoredSession } from '@wellmet/mobile/src/client/session/stored-session';
import { grantPro } from '../billing/grant-pro';

export type SeedRecords = { [Name in CollectionName]?: CollectionValue<Name>[] };

export interface AccountSeed {
  card?: Partial<CardFields>;
  photo?: EncodedPhoto;
  isPro?: boolean;
  records?: SeedRecords;
}

/** Signs in and stores a profile and records, while the app is not running. */
export async function seedAccount(
  services: Services,
  { card, photo, isPro, records = {} }: AccountSeed,
): Promise<AccountContext> {
  const user = await authenticateUser(services, 'google');
  if (!user) throw new Error('platformSignIn returned no credential');
  await writeStoredSession(services.keyValueStorage, user);

  const account = await loadAccountContext(services, user.userId);
  const defaultCard = {
    displayName: user.displayName ?? user.userId,
    themeId: DEFAULT_CARD_THEME.id,
    links: [],
    socials: [],
  };
  await saveOwnProfile(account, { ...(getOwnProfile(account) ?? defaultCard), ...card }, photo);
  for (const name of COLLECTION_NAMES) await saveRecords(account, name, records);
  if (isPro) await grantPro(account);
  return account;
}

function saveRecords<Name extends CollectionName>(
  account: AccountContext,
  name: Name,
  records: SeedRecords,
) {
  return account.records[name].saveMany(records[name] ?? []);
}
