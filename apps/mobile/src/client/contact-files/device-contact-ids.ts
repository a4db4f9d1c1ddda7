import { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import { defineLocalValue } from '../storage/local-values';

/** Device contact ids by connection id. They find a contact whose details have since changed. */
const DEVICE_CONTACT_IDS = defineLocalValue(
  'deviceContactIds',
  z.record(z.string(), z.string()),
  {},
);

export function getDeviceContactId(
  account: AccountContext,
  connectionId: string,
): string | undefined {
  return account.localValues.get(DEVICE_CONTACT_IDS)[connectionId];
}

export function setDeviceContactId(
  account: AccountContext,
  connectionId: string,
  contactId: string,
): Promise<void> {
  return account.localValues.update(DEVICE_CONTACT_IDS, (ids) => ({
    ...ids,
    [connectionId]: contactId,
  }));
}
