// SCAFFOLD
import type { AccountContext } from '@wellmet/mobile/src/client/account/account-context';
import { CACHED_ENTITLEMENT } from '@wellmet/mobile/src/client/billing/pro-access';

export async function grantPro(account: AccountContext): Promise<void> {
  await account.localValues.set(CACHED_ENTITLEMENT, { pro: true });
}
