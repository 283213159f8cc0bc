import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/Permissions';
import { createParagraph, showSheet } from './showSheet';

const STORAGE_KEY_PREFIX = 'rehang.preview.permission.';

export function getPermissionStatus(name: PermissionName): PermissionStatus {
  const status = localStorage.getItem(STORAGE_KEY_PREFIX + name);
  return status === 'denied' || status === 'requestable' ? status : 'granted';
}

export function setPermissionStatus(
  name: PermissionName,
  status: PermissionStatus,
): void {
  localStorage.setItem(STORAGE_KEY_PREFIX + name, status);
}

export const permissions: Permissions = {
  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return getPermissionStatus(name);
  },

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (getPermissionStatus(name) === 'requestable') {
      setPermissionStatus(name, 'granted');
    }
    return getPermissionStatus(name);
  },

  openSettings(): Promise<void> {
    return showSheet({
      title: 'System settings',
      content: [
        createParagraph('In the preview, the dev panel sets the permissions.'),
      ],
    });
  },
};
