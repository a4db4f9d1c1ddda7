import type { AccountContext } from '../account/account-context';
import { getSyncState, SYNC_STATE } from './sync-state';

/**
 * A phone-to-phone transfer copies `deviceId` with the app's storage, and a phone never fetches the
 * writes under its own `deviceId`. No sync may be running.
 */
export async function renewDeviceIdIfCopied(account: AccountContext): Promise<void> {
  const { installation, random } = account.services;
  if (!getSyncState(account).isEnabled) return;
  const installedAtMs = await installation.getInstalledAtMs();
  if (getSyncState(account).installedAtMs === installedAtMs) return;

  await account.localValues.update(SYNC_STATE, (state) => ({
    ...state,
    installedAtMs,
    cloudCopy: state.cloudCopy && { ...state.cloudCopy, deviceId: random.createUuid() },
    // A cursor is valid only for the `deviceId` that fetched it.
    changeCursor: undefined,
  }));
}
