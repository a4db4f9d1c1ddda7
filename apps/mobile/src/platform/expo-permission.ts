import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../client/services/permission';

export function toPermissionStatus({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
