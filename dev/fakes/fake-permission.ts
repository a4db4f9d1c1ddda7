import type { Permission, PermissionStatus } from '@wellmet/mobile/src/client/services/permission';

export interface FakePermissionState {
  status: PermissionStatus;
  /** The user's answer to the system dialog. */
  answer: PermissionStatus;
  dialogCount: number;
}

export interface FakePermission extends Permission {
  permission: FakePermissionState;
}

export function createFakePermission(status: PermissionStatus = 'granted'): FakePermission {
  const permission: FakePermissionState = { status, answer: 'granted', dialogCount: 0 };
  return {
    permission,
    getPermission: async () => permission.status,
    async requestPermission() {
      if (permission.status === 'undetermined' || permission.status === 'denied') {
        permission.dialogCount += 1;
        permission.status = permission.answer;
      }
      return permission.status;
    },
  };
}
