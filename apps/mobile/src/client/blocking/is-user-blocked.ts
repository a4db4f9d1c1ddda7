import type { AccountContext } from '../account/account-context';

export function isUserBlocked(account: AccountContext, peerUserId: string): boolean {
  return account.records.blocks.getAll().some((block) => block.peerUserId === peerUserId);
}
