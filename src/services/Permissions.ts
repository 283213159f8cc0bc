export type PermissionName = 'camera' | 'microphone' | 'notifications';

/** `denied` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
