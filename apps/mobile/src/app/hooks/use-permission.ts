import { useEffect, useState } from 'react';
import type { Permission, PermissionStatus } from '../../client/services/permission';
import { useAccount } from '../providers/contexts';
import { useAppState } from './use-app-state';

/** `status` is undefined until read, and is read again when the user returns from Settings. */
export function usePermission(permission: Permission) {
  const { radio } = useAccount().nearby;
  const appState = useAppState();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    if (appState === 'active') void permission.getPermission().then(setStatus);
  }, [appState, permission]);

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await radio.requestPermission(permission);
    setStatus(newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
