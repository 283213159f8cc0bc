import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../Permissions';

const systemPermissions =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
      };

// The library's `denied` means that the system will still show its prompt.
// Android reports `blocked` only as the result of a request, never of a check.
const statusBySystemStatus: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

export const permissions: Permissions = {
  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    const systemStatus =
      name === 'notifications'
        ? (await checkNotifications()).status
        : await check(systemPermissions[name]);

    return statusBySystemStatus[systemStatus];
  },

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const systemStatus =
      name === 'notifications'
        ? (await requestNotifications(['alert', 'sound'])).status
        : await request(systemPermissions[name]);

    return statusBySystemStatus[systemStatus];
  },

  openSettings(): Promise<void> {
    return openSettings('application');
  },
};
