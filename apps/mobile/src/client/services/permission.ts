/** `denied`: the system dialog can be shown again. `blocked`: only system Settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system dialog unless the status is `granted` or `blocked`. */
  requestPermission(): Promise<PermissionStatus>;
}
