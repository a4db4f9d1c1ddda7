import { readEntitlement } from './entitlements';

/** The server grants no grace period. */
export async function hasPro(userId: string): Promise<boolean> {
  return (await readEntitlement(userId)).pro;
}
